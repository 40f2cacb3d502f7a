import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useCallback, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import type { ListRowProps } from '@/ui/list-row';
import { ListScreen, type HeaderProps } from '@/ui/screen';
import { useLayout } from '@/ui/use-layout';
import { BlankPane } from './blank-pane';
import { ListDetail, useSelection } from './list-detail';
import { PagedList, type PagedListProps } from './paged-list';
import { RecordRow } from './record-row';

const NEW_RECORD_ID = 'new';

export interface RecordBrowserProps<Item>
  extends HeaderProps, Omit<PagedListProps<Item>, 'renderItem'> {
  /** Search, tabs and filters. */
  toolbar?: ReactNode;
  describeRow: (item: Item) => ListRowProps;
  /** `item` is the selected row where the list holds it. A link or a decision can leave it out. */
  renderDetail: (id: string, item: Item | undefined) => ReactNode;
  /** A prompt such as "Choose a grant", or a whole pane. Without one, a tablet shows the first record. */
  placeholder?: ReactNode;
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
    shouldRecycleRows,
    renderDetail,
    placeholder,
    create,
    actions,
    ...screenProps
  } = props;
  const { selectedId, selectRecord } = useSelection();
  const isPhone = useLayout() === 'phone';
  const defaultId = isPhone || placeholder ? undefined : list.data?.[0]?.id;

  function renderSelection(id: string): ReactNode {
    if (create && id === NEW_RECORD_ID) return create.render();
    return renderDetail(
      id,
      list.data?.find((item) => item.id === id),
    );
  }

  function renderPlaceholder(): ReactNode {
    if (defaultId) return <Fragment key={defaultId}>{renderSelection(defaultId)}</Fragment>;
    if (!placeholder) return <BlankPane />;
    return typeof placeholder === 'string' ? <EmptyState title={placeholder} /> : placeholder;
  }

  const renderRow = useCallback(
    (item: Item) => (
      <RecordRow
        item={item}
        describeRow={describeRow}
        isSelected={item.id === (selectedId ?? defaultId)}
        onSelect={selectRecord}
      />
    ),
    [selectedId, defaultId, selectRecord, describeRow],
  );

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
    <ListDetail renderDetail={renderSelection} placeholder={renderPlaceholder()}>
      <ListScreen {...screenProps} actions={allActions}>
        <PagedList
          list={list}
          empty={empty}
          header={header}
          renderItem={renderRow}
          shouldRecycleRows={shouldRecycleRows}
        />
      </ListScreen>
    </ListDetail>
  );
}
