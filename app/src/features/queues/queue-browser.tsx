import { Fragment, useState, type ReactNode } from 'react';
import type { ApiList } from '@/api/queries';
import { useLayout } from '@/ui/use-layout';
import { BlankPane } from '@/views/blank-pane';
import { useSelection } from '@/views/list-detail';
import { RecordBrowser, type RecordBrowserProps } from '@/views/record-browser';
import { QueueStepper } from './queue-stepper';

/** The first ID that `list` held for `listKey`. A refresh or a decision does not change it. */
function useInitialId(list: ApiList<{ id: string }>, listKey: string): string | undefined {
  const [initial, setInitial] = useState<{ listKey: string; id: string }>();
  if (initial?.listKey === listKey) return initial.id;
  const id = list.isFetching || list.isPlaceholderData ? undefined : list.data?.[0]?.id;
  if (id) setInitial({ listKey, id });
  return id;
}

interface QueueBrowserProps<Item> extends Omit<
  RecordBrowserProps<Item>,
  'placeholder' | 'renderDetail'
> {
  /** Changes whenever the tab, filter or search term of `list` does. */
  listKey?: string;
  renderDetail: (id: string) => ReactNode;
}

/** A RecordBrowser for deciding one record after another. A tablet opens on the first. */
export function QueueBrowser<Item extends { id: string }>({
  listKey = '',
  describeRow,
  renderDetail,
  ...props
}: QueueBrowserProps<Item>): ReactNode {
  const { selectedId } = useSelection();
  const isPhone = useLayout() === 'phone';
  // With `selectedId` in the key, clearing the selection starts from the current first record.
  const initialId = useInitialId(props.list, `${listKey} ${selectedId}`);
  const openId = selectedId ?? (isPhone ? undefined : initialId);

  function renderPane(id: string): ReactNode {
    return (
      <Fragment key={id}>
        <QueueStepper list={props.list} currentId={id} />
        {renderDetail(id)}
      </Fragment>
    );
  }

  return (
    <RecordBrowser
      {...props}
      describeRow={(item) => ({ ...describeRow(item), isSelected: item.id === openId })}
      renderDetail={renderPane}
      placeholder={initialId ? renderPane(initialId) : <BlankPane />}
    />
  );
}
