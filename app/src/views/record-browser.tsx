import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import { ListScreen, type HeaderProps } from '@/ui/screen';
import { ListDetail, useSelection } from './list-detail';
import { PagedList, type PagedListProps } from './paged-list';

const NEW_RECORD_ID = 'new';

interface RecordBrowserProps<Item> extends HeaderProps, Omit<PagedListProps<Item>, 'renderItem'> {
  /** Search, tabs and filters. */
  toolbar?: ReactNode;
  describeRow: (item: Item) => ListRowProps;
  /** `item` is the selected row where the list holds it. A link or a decision can leave it out. */
  renderDetail: (id: string, item: Item | undefined) => ReactNode;
  /** A prompt such as "Choose a grant", or a whole pane. */
  placeholder: ReactNode;
  /** Adds a button that opens an editor for a new record in the detail pane. */
  create?: false | { label: string; render: () => ReactNode };
}

/** The one list-and-detail screen: every queue, directory and editor is one of these. */
export function RecordBrowser<Item extends { id: string }>(
  props: RecordBrowserProps<Item>,
): ReactNode {
  const {
    list,
    empty,
    header,
    describeRow,
    renderDetail,
    placeholder,
    create,
    actions,
    ...screenProps
  } = props;
  const { selectedId, selectRecord } = useSelection();

  function renderSelection(id: string): ReactNode {
    if (create && id === NEW_RECORD_ID) return create.render();
    return renderDetail(
      id,
      list.data?.find((item) => item.id === id),
    );
  }

  function renderRow(item: Item): ReactNode {
    return (
      <ListRow
        isSelected={item.id === selectedId}
        onPress={() => selectRecord(item.id)}
        {...describeRow(item)}
      />
    );
  }

  const allActions = (
    <>
      {actions}
      {create && (
        <Button
          variant="plain"
          icon={Plus}
          label="New"
          accessibleLabel={create.label}
          onPress={() => selectRecord(NEW_RECORD_ID)}
        />
      )}
    </>
  );

  return (
    <ListDetail
      renderDetail={renderSelection}
      placeholder={
        typeof placeholder === 'string' ? <EmptyState title={placeholder} /> : placeholder
      }
    >
      <ListScreen {...screenProps} actions={allActions}>
        <PagedList list={list} empty={empty} header={header} renderItem={renderRow} />
      </ListScreen>
    </ListDetail>
  );
}
