import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { formatCount } from '@philanthropy/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { FieldFrame, useField, type FieldProps } from '@/forms/field';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Column } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { OptionRow } from '@/ui/option';
import { SelectButton } from '@/ui/select';
import { Text } from '@/ui/text';
import { toggleItem } from '@/ui/toggle-item';
import { QueryView } from '@/views/query-view';
import { SearchField } from '@/views/search-field';
import { getUserName } from '../labels';

interface MemberDialogProps {
  title: string;
  selectedIds: string[];
  isMultiple?: boolean;
  onSelect: (id: string) => void;
  onClose: () => void;
}

function MemberDialog({
  title,
  selectedIds,
  isMultiple,
  onSelect,
  onClose,
}: MemberDialogProps): ReactNode {
  const [q, setSearchTerm] = useState<string>();
  const members = useApiList(memberEndpoints.searchUsers, {
    q,
    status: 'approved',
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      toolbar={<SearchField label="Search name or e-mail" term={q} onChange={setSearchTerm} />}
      footer={isMultiple && <Button variant="filled" label="Done" onPress={onClose} />}
    >
      <QueryView query={members}>
        {(users) => (
          <Column gap="none" role={isMultiple ? 'group' : 'radiogroup'} aria-label={title}>
            {users.map((user) => (
              <OptionRow
                key={user.id}
                role={isMultiple ? 'checkbox' : 'radio'}
                label={getUserName(user)}
                description={joinDetails(user.email, user.sector)}
                isChecked={selectedIds.includes(user.id)}
                onPress={() => onSelect(user.id)}
              />
            ))}
          </Column>
        )}
      </QueryView>
      {members.data?.length === 0 && <Text tone="muted">No members match.</Text>}
      {members.hasNextPage && <Text tone="muted">Search to find other members.</Text>}
    </Dialog>
  );
}

/** A picker of approved members, for staff. Its value is an ID, or an array of them with `isMultiple`. */
export function MemberField<Values>({
  isMultiple,
  ...props
}: FieldProps<Values> & { isMultiple?: boolean }): ReactNode {
  const { value = [], setValue, error } = useField<string | string[]>(props);
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = [value].flat();
  const [firstId = '', ...otherIds] = selectedIds;
  const firstUser = useApiQuery(
    memberEndpoints.getUser,
    { id: firstId },
    { enabled: firstId !== '' },
  ).data;
  const othersText = otherIds.length > 0 ? ` and ${formatCount(otherIds.length, 'other')}` : '';

  function selectMember(id: string): void {
    if (!isMultiple) {
      setValue(id);
      setIsOpen(false);
      return;
    }
    setValue(toggleItem(selectedIds, id));
  }

  return (
    <FieldFrame {...props} error={error}>
      <SelectButton
        label={props.label}
        text={firstUser && getUserName(firstUser) + othersText}
        onPress={() => setIsOpen(true)}
        isInvalid={error !== undefined}
      />
      {isOpen && (
        <MemberDialog
          title={props.label}
          selectedIds={selectedIds}
          isMultiple={isMultiple}
          onSelect={selectMember}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
