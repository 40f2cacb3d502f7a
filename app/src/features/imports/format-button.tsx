import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import { isMoneyKind } from '@philanthropy/core/imports/fields';
import type { Import, ImportLayout } from '@philanthropy/core/imports/schemas';
import type { ReactNode } from 'react';
import { RadioField, SelectField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { NumberField } from '@/forms/parsed-field';
import { useApiForm } from '@/forms/use-api-form';
import { DialogButton } from '@/ui/dialog-button';
import { buildOptions, buildPlainOptions } from '@/ui/option';
import { DATE_ORDER_LABELS, DECIMAL_SEPARATOR_LABELS } from './labels';
import { useCanEditImport } from './use-can-edit-import';

interface FormatProps {
  upload: Import;
  layout: ImportLayout;
}

function FormatForm({ upload, layout, onDone }: FormatProps & { onDone: () => void }): ReactNode {
  const form = useApiForm({
    endpoint: importEndpoints.setImportOptions,
    defaultValues: { id: upload.id, ...upload.options },
    onSuccess: onDone,
  });
  return (
    <Form form={form} submitLabel="Apply">
      {layout.sheets.length > 1 && (
        <SelectField
          form={form}
          name="sheet"
          label="Sheet"
          options={buildPlainOptions(layout.sheets)}
        />
      )}
      {isMoneyKind(upload.kind) && (
        <>
          <RadioField
            form={form}
            name="date_order"
            label="Date order"
            isOptional
            options={buildOptions(DATE_ORDER_LABELS)}
          />
          <RadioField
            form={form}
            name="decimal_separator"
            label="Decimal separator"
            isOptional
            options={buildOptions(DECIMAL_SEPARATOR_LABELS)}
          />
        </>
      )}
      <NumberField
        form={form}
        name="header_row"
        label="Header row"
        isOptional
        hint="The number of the row that names the columns, or 0 if there is none."
      />
    </Form>
  );
}

export function FormatButton({ verb, ...props }: FormatProps & { verb: string }): ReactNode {
  if (!useCanEditImport(props.upload)) return null;
  return (
    <DialogButton variant="plain" label={verb} accessibleLabel={`${verb} format`} title="Format">
      {(close) => <FormatForm {...props} onDone={close} />}
    </DialogButton>
  );
}
