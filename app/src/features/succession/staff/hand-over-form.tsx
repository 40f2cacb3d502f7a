import type { InputOf } from '@philanthropy/core/api/endpoint';
import { MAX_REASON_LENGTH } from '@philanthropy/core/api/transition';
import { DELEGATE_ROLES } from '@philanthropy/core/delegates/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { successionEndpoints, type Successor } from '@philanthropy/core/succession/endpoints';
import type { ReactNode } from 'react';
import { ROLE_LABELS } from '@/features/delegates/labels';
import { MemberField } from '@/features/members/staff/member-field';
import { RadioField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm, useFormValue } from '@/forms/use-api-form';
import { Notice } from '@/ui/notice';

// The form kit leaves a blank value out of the request.
const NO_ROLE = '';

type HandOver = InputOf<typeof successionEndpoints.handOverFund>;
type HandOverValues = Omit<HandOver, 'previous_owner_role'> & { previous_owner_role: string };

const PREVIOUS_OWNER_OPTIONS = [
  { value: NO_ROLE, label: 'No access' },
  ...DELEGATE_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] })),
];

interface HandOverFormProps {
  fund: Fund;
  successor: Successor | null;
  onSuccess: () => void;
}

export function HandOverForm({ fund, successor, onSuccess }: HandOverFormProps): ReactNode {
  const successorId = successor?.member_id ?? undefined;
  const form = useApiForm<HandOver, Fund, HandOverValues>({
    endpoint: successionEndpoints.handOverFund,
    defaultValues: { id: fund.id, new_owner_id: successorId, previous_owner_role: NO_ROLE },
    getConfirmation: () => ({
      title: 'Hand this fund over?',
      message: `${fund.owner_name} stops being the owner of ${fund.name} at once. Its money, history and delegates go with it, and everyone in it is told.`,
      confirmLabel: 'Hand over',
    }),
    successMessage: 'Fund handed over.',
    onSuccess,
  });
  const newOwnerId = useFormValue(form, 'new_owner_id');

  return (
    <Form form={form} submitLabel="Hand over fund">
      <MemberField
        form={form}
        name="new_owner_id"
        label="New owner"
        hint="Someone who isn’t a member has to apply and be approved first."
      />
      {newOwnerId !== undefined && newOwnerId !== successorId && (
        <Notice tone="caution" message="The owner didn’t name this member as their successor." />
      )}
      <RadioField
        form={form}
        name="previous_owner_role"
        label="The previous owner’s access"
        options={PREVIOUS_OWNER_OPTIONS}
      />
      <TextField
        form={form}
        name="reason"
        kind="paragraph"
        label="Reason"
        hint="Kept in the audit log. Members don’t see it."
        maxLength={MAX_REASON_LENGTH}
      />
    </Form>
  );
}
