import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import type { Demo } from './demo';

const NONPROFIT_LIST = `Partner shortlist

Organisation;Country;Causes;Description
Tidewater Reading Rooms;England;Education;Evening libraries in coastal towns.
Atelier des Jeunes Voix;France;Arts;Free choirs for children.
Kilima Runners Trust;Kenya;Sport, Health;Running clubs with school meals.
`;

/** Leaves one dry run for staff to review. */
export function seedImports(demo: Demo): void {
  demo.scheduleStep(0, () =>
    demo.staff.call(importEndpoints.uploadImport, {
      kind: 'nonprofits',
      file: Buffer.from(NONPROFIT_LIST),
    }),
  );
}
