/** The kinds of work from which the demo's nonprofits and grants are composed. */
export interface Programme {
  causes: [string, ...string[]];
  themes: string[];
  nameEndings: string[];
  /** Completes the sentence "It ...". */
  work: string;
  /** Completes the sentence "Last year, 1,200 ...". */
  result: string;
  purposes: string[];
}

export const PROGRAMMES: readonly Programme[] = [
  {
    causes: ['education', 'children'],
    themes: ['Literacy', 'Rural communities'],
    nameEndings: ['Reading Rooms', 'Learning Trust', 'School Partnership', 'Scholars'],
    work: 'trains primary teachers, stocks classroom libraries and pays the fees that keep children from finishing school',
    result: 'pupils reached the reading level for their age',
    purposes: [
      'Books and shelving for classroom libraries',
      'A year of secondary-school bursaries',
      'Coaching for newly qualified teachers',
    ],
  },
  {
    causes: ['sport', 'equality'],
    themes: ['Girls and women', 'Youth leadership'],
    nameEndings: ['Girls’ Football League', 'Track Club', 'Community Courts', 'Swim Project'],
    work: 'runs free weekly training for girls, and helps older players to qualify as coaches and referees',
    result: 'girls trained every week of the season',
    purposes: [
      'Kit and travel for the under-15 league',
      'Floodlights, so that training can continue after school',
      'Coaching licences for former players',
    ],
  },
  {
    causes: ['arts', 'education'],
    themes: ['Music', 'Youth leadership'],
    nameEndings: ['Youth Orchestra', 'Arts Collective', 'Open Studios', 'Theatre Workshop'],
    work: 'gives young people free tuition from working artists, with a public performance or show every term',
    result: 'young people performed or exhibited for the first time',
    purposes: [
      'Instruments for the lending library',
      'Fees for teaching artists',
      'The end-of-year production',
    ],
  },
  {
    causes: ['health', 'community'],
    themes: ['Maternal health', 'Rural communities'],
    nameEndings: ['Midwives Network', 'Mobile Clinics', 'Health Partners'],
    work: 'brings nurses and midwives to villages that are more than two hours from a hospital',
    result: 'mothers had all four antenatal visits',
    purposes: [
      'Fuel and supplies for the mobile clinic',
      'Training for community midwives',
      'A solar vaccine refrigerator',
    ],
  },
  {
    causes: ['environment', 'climate'],
    themes: ['Oceans and rivers', 'Conservation'],
    nameEndings: ['River Keepers', 'Wetlands Trust', 'Forest Alliance'],
    work: 'employs local people to restore riverbanks and woodland, and publishes water-quality readings every month',
    result: 'hectares were brought under community protection',
    purposes: [
      'Native seedlings for the next planting season',
      'Wages for river wardens',
      'Water-testing equipment',
    ],
  },
  {
    causes: ['mental-health', 'health'],
    themes: ['Young people'],
    nameEndings: ['Listening Line', 'Minds Together', 'Wellbeing Centre'],
    work: 'offers free counselling to people under 25, in person and by text, usually within a week of asking',
    result: 'young people completed a course of counselling',
    purposes: ['Evening shifts on the text line', 'A counsellor for two secondary schools'],
  },
  {
    causes: ['food-and-water', 'health'],
    themes: ['Clean water', 'Rural communities'],
    nameEndings: ['Water Cooperative', 'Harvest Share', 'School Kitchens'],
    work: 'maintains village water points and buys from nearby farms to cook a daily school meal',
    result: 'households gained safe water within a short walk',
    purposes: ['Repairs to village hand pumps', 'A term of school lunches'],
  },
  {
    causes: ['human-rights', 'equality'],
    themes: ['Refugees', 'Access to justice'],
    nameEndings: ['Legal Aid Centre', 'Welcome Project', 'Justice Clinic'],
    work: 'gives free legal advice and interpreting to refugees and low-paid workers',
    result: 'people were represented at a hearing',
    purposes: [
      'A caseworker for family reunion claims',
      'Interpreters for the weekly advice clinic',
    ],
  },
  {
    causes: ['housing', 'disaster-relief'],
    themes: ['Homelessness', 'Rebuilding'],
    nameEndings: ['Shelter Network', 'Rebuild Foundation', 'Homes First'],
    work: 'finds lasting homes for families who have lost theirs to eviction, flood or fire',
    result: 'people moved into a lasting home',
    purposes: ['Rent deposits for families leaving shelters', 'Roofing before the rainy season'],
  },
  {
    causes: ['animals', 'environment'],
    themes: ['Conservation'],
    nameEndings: ['Wildlife Rescue', 'Animal Sanctuary'],
    work: 'treats injured wildlife, and works with farmers to keep animals and crops apart',
    result: 'animals were treated and released',
    purposes: ['Veterinary supplies', 'A new recovery enclosure'],
  },
];

/** A country, with invented or generic place words that start its nonprofits' names. */
export const PLACES: readonly [country: string, nameStarts: string[]][] = [
  ['GH', ['Volta Bend', 'Adinkra', 'Akwaaba Hill']],
  ['NG', ['Ìmọ́lẹ̀', 'Harmattan', 'Lagoon Road']],
  ['SN', ['Téranga', 'Baobab Coast', 'Jàmm']],
  ['KE', ['Tumaini Ridge', 'Acacia Valley', 'Pamoja']],
  ['ZA', ['Karoo Sky', 'Sisonke', 'Protea Lane']],
  ['MA', ['Atlas Foothills', 'Argan Grove']],
  ['US', ['Cedar Hollow', 'Eastgate', 'Three Rivers']],
  ['CA', ['Tamarack', 'Northshore']],
  ['MX', ['Semilla', 'Río Claro']],
  ['JM', ['Blue Mahoe', 'Windward']],
  ['BR', ['Maré Alta', 'Ipê Amarelo', 'São Bento']],
  ['CO', ['Camino Verde', 'La Ceiba']],
  ['GB', ['Millbrook', 'Harbourside', 'Fenwick Moor']],
  ['FR', ['Belle Étoile', 'Pont-Neuf']],
  ['GR', ['Meltemi', 'Olive Quay']],
  ['UA', ['Kalyna', 'Svitanok']],
  ['JO', ['Wadi Noor', 'Zaytoun']],
  ['IN', ['Neem Tree', 'Ujala', 'Deccan Lantern']],
  ['PH', ['Bayanihan Bay', 'Narra']],
  ['NZ', ['Kōwhai', 'Southern Light']],
];
