import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import type { ImportField } from '@philanthropy/core/imports/fields';
import type { Import, ImportLayout } from '@philanthropy/core/imports/schemas';
import type { ReactNode } from 'react';
import { SelectField } from '@/forms/choice-fields';
import { DateField } from '@/forms/date-field';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm, useFormValue, type ApiForm } from '@/forms/use-api-form';
import { useToday } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { FundField } from './fund-field';
import { useCanEditImport } from './use-can-edit-import';
import { useValueOptions } from './use-value-options';

interface MappingProps {
  upload: Import;
  layout: ImportLayout;
  field: ImportField;
}

interface MappingValues {
  id: string;
  field: string;
  column: string | null;
  value: string | null;
}

function ValueField({
  form,
  field,
}: {
  form: ApiForm<MappingValues>;
  field: ImportField;
}): ReactNode {
  const options = useValueOptions(field.name);
  const today = useToday();
  const label = useFormValue(form, 'column') ? 'Value for empty cells' : 'Value for all rows';
  const props = { form, name: 'value', label, isOptional: true } as const;

  if (options) return <SelectField {...props} options={options} />;
  if (field.name === 'received_on' || field.name === 'paid_on')
    return <DateField {...props} maxDay={today} />;
  return <TextField {...props} />;
}

function MappingForm({
  upload,
  layout,
  field,
  onDone,
}: MappingProps & { onDone: () => void }): ReactNode {
  const source = layout.sources.find((candidate) => candidate.field === field.name);
  const otherMappings =
    upload.options.mappings?.filter((mapping) => mapping.field !== field.name) ?? [];
  const isFund = field.name === 'fund_id';
  const form = useApiForm({
    endpoint: importEndpoints.setImportOptions,
    defaultValues: {
      id: upload.id,
      field: field.name,
      column: source?.column_index === undefined ? null : String(source.column_index + 1),
      value: source?.value ?? (isFund ? '' : null),
    },
    buildInput: ({ id, column, value }: MappingValues) => ({
      ...upload.options,
      id,
      mappings: [
        ...otherMappings,
        {
          field: field.name,
          column: isFund && value ? undefined : (column ?? undefined),
          value: value?.trim() || undefined,
        },
      ],
    }),
    onSuccess: onDone,
  });
  const hasValue = useFormValue(form, 'value') !== undefined;
  const columnOptions = layout.columns.map(({ name, example }, index) => ({
    value: String(index + 1),
    label: name,
    description: example || undefined,
  }));

  return (
    <Form form={form} submitLabel="Apply">
      {isFund && <FundField form={form} name="value" label="Fund for all rows" />}
      {!(isFund && hasValue) && (
        <SelectField form={form} name="column" label="Column" isOptional options={columnOptions} />
      )}
      {!isFund && <ValueField form={form} field={field} />}
    </Form>
  );
}

export function MappingButton({ verb, ...props }: MappingProps & { verb: string }): ReactNode {
  if (!useCanEditImport(props.upload)) return null;
  const { label } = props.field;
  return (
    <DialogButton variant="plain" label={verb} accessibleLabel={`${verb} ${label}`} title={label}>
      {(close) => <MappingForm {...props} onDone={close} />}
    </DialogButton>
  );
}
