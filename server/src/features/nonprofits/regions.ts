import {
  REGION_NAMES_BY_CODE,
  REGIONS,
  WORLDWIDE_REGION,
} from '@philanthropy/core/geography/regions';
import cldr from 'cldr-core/supplemental/territoryContainment.json' with { type: 'json' };

const containment: Record<string, { _contains: string[] }> = cldr.supplemental.territoryContainment;

const regionsByCountry = new Map(
  Object.entries(REGION_NAMES_BY_CODE).flatMap(([code, region]) =>
    (containment[code]?._contains ?? []).map((country) => [country, region] as const),
  ),
);

export function getDefaultRegion(country: string): string {
  return regionsByCountry.get(country) ?? WORLDWIDE_REGION;
}

/** Gives a known region its standard letter case, so that the filter can compare exactly. */
export function canonicalizeRegion(region: string): string {
  return REGIONS.find((known) => known.toLowerCase() === region.toLowerCase()) ?? region;
}
