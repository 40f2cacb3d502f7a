type OutcomeText = [summary: string, metricLabel: string, majorUnitsPerCount: number];

/** By the purpose of the grant. The figure is the grant's amount divided by the unit cost. */
export const OUTCOME_TEXTS: Record<string, OutcomeText> = {
  'Books and shelving for classroom libraries': [
    'Every classroom now has its own shelf of books, and children take one home each Friday.',
    'books on the shelves',
    6,
  ],
  'A year of secondary-school bursaries': [
    'Every bursary holder finished the year, and most will be the first in their family to sit final exams.',
    'pupils kept in school',
    310,
  ],
  'Coaching for newly qualified teachers': [
    'New teachers were observed and coached every fortnight. All have signed on for a second year.',
    'teachers coached',
    420,
  ],
  'Kit and travel for the under-15 league': [
    'The league played its first full season of away fixtures, and no team withdrew for lack of transport.',
    'girls played a full season',
    55,
  ],
  'Floodlights, so that training can continue after school': [
    'Training now runs until eight, so girls who work or care for siblings after school can take part.',
    'evening sessions held',
    90,
  ],
  'Coaching licences for former players': [
    'Former players passed their first coaching licence, and now lead the junior squads.',
    'women qualified as coaches',
    480,
  ],
  'Instruments for the lending library': [
    'The waiting list for an instrument has gone, and a second beginners’ ensemble has started.',
    'instruments on loan',
    210,
  ],
  'Fees for teaching artists': [
    'Working artists taught weekly classes through both terms, ending with a show for families.',
    'hours of free tuition',
    35,
  ],
  'The end-of-year production': [
    'The young company wrote, built and performed its own show, to a full house on each night.',
    'people in the audience',
    14,
  ],
  'Fuel and supplies for the mobile clinic': [
    'The clinic kept every scheduled stop through the rainy season, and added two villages to its round.',
    'consultations given',
    9,
  ],
  'Training for community midwives': [
    'The new midwives have qualified, and each is now the first in her village.',
    'midwives trained',
    650,
  ],
  'A solar vaccine refrigerator': [
    'Vaccines are now kept on site, and none has been lost to a power cut since the installation.',
    'children vaccinated',
    12,
  ],
  'Native seedlings for the next planting season': [
    'Volunteers replanted the lower riverbank. Four in five seedlings came through their first dry season.',
    'seedlings planted',
    2,
  ],
  'Wages for river wardens': [
    'Daily patrols traced three illegal outflows, two of which have since been shut.',
    'patrol days',
    40,
  ],
  'Water-testing equipment': [
    'Readings are now published monthly, and the district has begun to use them in its inspections.',
    'samples tested',
    18,
  ],
  'Evening shifts on the text line': [
    'The line now stays open until two in the morning, and the typical wait is under five minutes.',
    'conversations answered',
    11,
  ],
  'A counsellor for two secondary schools': [
    'Pupils are now seen within a week of asking, where they used to wait a term.',
    'counselling sessions',
    45,
  ],
  'Repairs to village hand pumps': [
    'The pumps are working again, and each village has a trained caretaker with spare parts.',
    'households with safe water',
    20,
  ],
  'A term of school lunches': [
    'A hot lunch was served on every school day, and afternoon attendance rose with it.',
    'lunches served',
    1,
  ],
  'A caseworker for family reunion claims': [
    'The backlog of claims has been cleared, and the first families have been reunited.',
    'claims submitted',
    380,
  ],
  'Interpreters for the weekly advice clinic': [
    'No one was turned away from the clinic for lack of an interpreter.',
    'appointments interpreted',
    30,
  ],
  'Rent deposits for families leaving shelters': [
    'Every family that moved in is still in its home, and the children have kept their school places.',
    'families housed',
    700,
  ],
  'Roofing before the rainy season': [
    'The last roof went on nine days before the rains began.',
    'homes made watertight',
    340,
  ],
};
