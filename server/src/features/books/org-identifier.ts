import { REGISTERS } from '../nonprofits/registers';

interface Registration {
  country: string | null;
  registration_id: string | null;
}

/** Such as `GB-CHC-1070468`. Undefined where the number fits no known register of `country`. */
export function findOrgIdentifier({ country, registration_id }: Registration): string | undefined {
  if (!country || !registration_id) return undefined;
  const isOrgIdentifier = new RegExp(`^${country}-[A-Z_]+-\\S+$`).test(registration_id);
  if (isOrgIdentifier) return registration_id;

  const number = registration_id.replace(/[\s-]/g, '').toUpperCase();
  const register = REGISTERS.find(
    ({ code, pattern }) => code.startsWith(country) && pattern.test(number),
  );
  return register && `${register.code}-${number}`;
}

/** Undefined where `registration_id` is an org-id or a 360Giving ID, as imported ones can be. */
export function findCharityNumber({ registration_id }: Registration): string | undefined {
  const isIdentifier = /^([A-Z]{2}-[A-Z_]+|360G)-/.test(registration_id ?? '');
  return registration_id && !isIdentifier ? registration_id : undefined;
}
