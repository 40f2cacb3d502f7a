import { parseArgs } from 'node:util';
import { validateInput } from '@philanthropy/core/api/validate-input';
import {
  IMPORT_FIELDS,
  IMPORT_KINDS,
  type ImportFieldName,
  type ImportKind,
} from '@philanthropy/core/imports/fields';
import { importOptionsSchema, type ImportMapping } from '@philanthropy/core/imports/schemas';
import type { ImportRequest } from '../features/imports/run-import';
import { listHeaderKeys, toHeaderKey } from '../features/imports/tables/match-columns';
import { OperatorError } from '../operator-error';

export const IMPORT_USAGE = `${IMPORT_KINDS.join('|')} FILE [--commit] [--json] [--fund ID]
      [--map FIELD=COLUMN]... [--set FIELD=VALUE]... [--sheet NAME] [--header-row NUMBER]
      [--date-order dmy|mdy] [--decimal-separator .|,]`;

const FLAGS = {
  commit: { type: 'boolean', default: false },
  json: { type: 'boolean', default: false },
  fund: { type: 'string' },
  map: { type: 'string', multiple: true },
  set: { type: 'string', multiple: true },
  sheet: { type: 'string' },
  'header-row': { type: 'string' },
  'date-order': { type: 'string' },
  'decimal-separator': { type: 'string' },
} as const;

function createUsageError(message: string): OperatorError {
  return new OperatorError(`${message}\nUsage: npm run admin -- import ${IMPORT_USAGE}`);
}

function parseFlags(commandArguments: string[]) {
  try {
    return parseArgs({ args: commandArguments, options: FLAGS, allowPositionals: true });
  } catch (error) {
    throw createUsageError((error as Error).message);
  }
}

/** FIELD is a field's name, or any header that matches the field. */
function parseAssignment(
  kind: ImportKind,
  assignment: string,
): [ImportFieldName, string | undefined] {
  const [, name = '', text] = assignment.match(/^([^=]*)=(.*)$/s) ?? [];
  const fields = IMPORT_FIELDS[kind];
  const field = fields.find((candidate) =>
    listHeaderKeys(kind, candidate).includes(toHeaderKey(name)),
  );
  if (field) return [field.name, text || undefined];
  const fieldNames = fields.map((candidate) => candidate.name).join(', ');
  throw createUsageError(
    `"${assignment}" must start with FIELD=, where FIELD is one of: ${fieldNames}.`,
  );
}

function buildMappings(
  kind: ImportKind,
  assignments: Record<'column' | 'value', string[]>,
): ImportMapping[] {
  const mappings = new Map<ImportFieldName, ImportMapping>();
  for (const property of ['column', 'value'] as const) {
    for (const assignment of assignments[property]) {
      const [field, text] = parseAssignment(kind, assignment);
      mappings.set(field, { ...mappings.get(field), field, [property]: text });
    }
  }
  return [...mappings.values()];
}

interface ImportArguments extends Pick<ImportRequest, 'kind' | 'options' | 'shouldCommit'> {
  filePath: string;
  isJson: boolean;
}

export function parseImportArguments(commandArguments: string[]): ImportArguments {
  const { positionals, values } = parseFlags(commandArguments);
  const [kindArgument, filePath] = positionals;
  const kind = IMPORT_KINDS.find((candidate) => candidate === kindArgument);
  if (!kind || !filePath || positionals.length > 2)
    throw createUsageError('import needs one KIND and one FILE.');

  const fundAssignments = values.fund === undefined ? [] : [`fund_id=${values.fund}`];
  const options = validateInput(importOptionsSchema, {
    mappings: buildMappings(kind, {
      column: values.map ?? [],
      value: [...(values.set ?? []), ...fundAssignments],
    }),
    sheet: values.sheet,
    header_row: values['header-row'],
    date_order: values['date-order'],
    decimal_separator: values['decimal-separator'],
  });
  if (options.fields) {
    const messages = Object.entries(options.fields).map(
      ([name, message]) => `${name.replace('_', '-')}: ${message}`,
    );
    throw createUsageError(messages.join('\n'));
  }
  return {
    kind,
    filePath,
    options: options.value,
    shouldCommit: values.commit,
    isJson: values.json,
  };
}
