import type { Endpoint } from '@philanthropy/core/api/endpoint';
import { useState, type ReactNode } from 'react';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';

interface CodeFormProps<Output> {
  endpoint: Endpoint<{ code: string }, Output>;
  submitLabel: string;
  onSuccess?: (output: Output) => void;
}

/** Asks for an authenticator code, or for a recovery code, which needs another keyboard. */
export function CodeForm<Output>({
  endpoint,
  submitLabel,
  onSuccess,
}: CodeFormProps<Output>): ReactNode {
  const [isRecovery, setIsRecovery] = useState(false);
  const form = useApiForm({ endpoint, defaultValues: {}, onSuccess });
  const label = isRecovery ? 'Recovery code' : 'Authenticator code';
  return (
    <Column gap="sm">
      <Form form={form} submitLabel={submitLabel}>
        <TextField
          // An open keyboard keeps its type unless its input is replaced.
          key={label}
          form={form}
          name="code"
          label={label}
          kind={isRecovery ? 'line' : 'code'}
          inputProps={{
            autoFocus: true,
            autoCorrect: false,
            autoCapitalize: 'characters',
          }}
        />
      </Form>
      <Button
        variant="plain"
        label={isRecovery ? 'Use your authenticator' : 'Use a recovery code'}
        onPress={() => setIsRecovery(!isRecovery)}
      />
    </Column>
  );
}
