/** Official registers, with their org-id.guide codes and the shape of their numbers. */
export const REGISTERS = [
  { code: 'AU-ABN', pattern: /^\d{11}$/ },
  { code: 'CA-CRA_ACR', pattern: /^\d{9}RR\d{4}$/ },
  { code: 'GB-CHC', pattern: /^[1-9]\d{5,6}$/ },
  { code: 'GB-SC', pattern: /^SC0\d{5}$/ },
  { code: 'US-EIN', pattern: /^\d{9}$/ },
];
