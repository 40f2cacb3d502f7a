export const IMPORT_KINDS = ['nonprofits', 'funds', 'contributions', 'grants'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];
export type MoneyKind = Extract<ImportKind, 'contributions' | 'grants'>;

export function isMoneyKind(kind: ImportKind): kind is MoneyKind {
  return kind === 'contributions' || kind === 'grants';
}

interface FieldDefinition<Name extends string> {
  name: Name;
  label: string;
  /** The file needs this field, or else one of its `alternatives`. */
  isRequired?: boolean;
  alternatives?: readonly Name[];
}

const FUND_FIELD = {
  name: 'fund_id',
  label: 'Fund',
  isRequired: true,
  alternatives: ['fund_name', 'owner_email'],
} as const;

const AMOUNT_FIELD = {
  name: 'amount',
  label: 'Amount',
  isRequired: true,
  alternatives: ['amount_minor'],
} as const;

const OPTIONAL_MONEY_FIELDS = [
  { name: 'fund_name', label: 'Fund’s name' },
  { name: 'owner_email', label: 'Owner’s e-mail' },
  { name: 'currency', label: 'Currency' },
  { name: 'id', label: 'Row identifier' },
  { name: 'amount_minor', label: 'Amount in cents' },
] as const;

const FIELDS_BY_KIND = {
  nonprofits: [
    { name: 'name', label: 'Name', isRequired: true },
    { name: 'country', label: 'Country', isRequired: true },
    { name: 'registration_id', label: 'Registration number' },
    { name: 'eligible', label: 'Eligible' },
    { name: 'causes', label: 'Causes' },
    { name: 'region', label: 'Region' },
    { name: 'themes', label: 'Themes' },
    { name: 'description', label: 'Description' },
    { name: 'impact_notes', label: 'Impact notes' },
    { name: 'contact_email', label: 'Contact e-mail' },
  ],
  funds: [
    { name: 'name', label: 'Fund’s name', isRequired: true },
    { name: 'owner_name', label: 'Owner’s name', isRequired: true },
    { name: 'owner_email', label: 'Owner’s e-mail', isRequired: true },
    { name: 'currency', label: 'Currency', isRequired: true },
    { name: 'mission', label: 'Mission' },
    { name: 'focus_causes', label: 'Focus causes' },
    { name: 'member_type', label: 'Member type' },
    { name: 'sector', label: 'Sector' },
    { name: 'region', label: 'Region' },
  ],
  contributions: [
    FUND_FIELD,
    AMOUNT_FIELD,
    { name: 'received_on', label: 'Day received', isRequired: true },
    { name: 'donor_name', label: 'Donor' },
    { name: 'note', label: 'Note' },
    ...OPTIONAL_MONEY_FIELDS,
  ],
  grants: [
    FUND_FIELD,
    AMOUNT_FIELD,
    { name: 'paid_on', label: 'Day paid', isRequired: true },
    { name: 'nonprofit_name', label: 'Recipient', isRequired: true },
    { name: 'country', label: 'Country' },
    { name: 'registration_id', label: 'Registration number' },
    { name: 'purpose', label: 'Purpose' },
    { name: 'cause', label: 'Cause' },
    { name: 'restriction', label: 'Restriction' },
    { name: 'status', label: 'Status' },
    ...OPTIONAL_MONEY_FIELDS,
  ],
} as const satisfies Record<ImportKind, readonly FieldDefinition<string>[]>;

export type ImportFieldName = (typeof FIELDS_BY_KIND)[ImportKind][number]['name'];
export type ImportField = FieldDefinition<ImportFieldName>;

export const IMPORT_FIELDS: Record<ImportKind, readonly ImportField[]> = FIELDS_BY_KIND;

export const IMPORT_FIELD_NAMES: readonly ImportFieldName[] = [
  ...new Set(Object.values(IMPORT_FIELDS).flatMap((fields) => fields.map((field) => field.name))),
];

export function listMissingFields(
  kind: ImportKind,
  sources: readonly { field: ImportFieldName }[],
): ImportField[] {
  return IMPORT_FIELDS[kind].filter(
    ({ name, isRequired, alternatives = [] }) =>
      isRequired && !sources.some(({ field }) => field === name || alternatives.includes(field)),
  );
}
