/** Everyday names of the subregions, by their UN M49 code. */
export const REGION_NAMES_BY_CODE = {
  '011': 'West Africa',
  '014': 'East Africa',
  '015': 'North Africa',
  '017': 'Central Africa',
  '018': 'Southern Africa',
  '021': 'North America',
  '013': 'Central America',
  '029': 'Caribbean',
  '005': 'South America',
  '030': 'East Asia',
  '034': 'South Asia',
  '035': 'Southeast Asia',
  '143': 'Central Asia',
  '145': 'Middle East',
  '151': 'Eastern Europe',
  '154': 'Northern Europe',
  '039': 'Southern Europe',
  '155': 'Western Europe',
  '053': 'Australia and New Zealand',
  '054': 'Pacific Islands',
  '057': 'Pacific Islands',
  '061': 'Pacific Islands',
} as const;

export const WORLDWIDE_REGION = 'Worldwide';

export const REGIONS: readonly string[] = [
  ...[...new Set(Object.values(REGION_NAMES_BY_CODE))].sort(),
  WORLDWIDE_REGION,
];
