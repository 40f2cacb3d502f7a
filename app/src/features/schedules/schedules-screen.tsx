import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { FundGate } from '@/features/funds/fund-gate';
import { createStoredAtom } from '@/platform/stored-atoms';
import { useAmountFormatter } from '@/ui/amount';
import { Tabs } from '@/ui/tabs';
import { RecordBrowser } from '@/views/record-browser';
import { describeScheduleRow } from './labels';
import { ScheduleDetail } from './schedule-detail';

const TITLE = 'Scheduled grants';

const TABS = [
  { value: 'current', label: 'Current' },
  { value: 'ended', label: 'Ended' },
] as const;

const tabAtom = createStoredAtom<'current' | 'ended'>('schedules-tab', 'current');

function ScheduleBrowser({ fundId }: { fundId: string }): ReactNode {
  const [tab, setTab] = useAtom(tabAtom);
  const formatAmount = useAmountFormatter();
  const schedules = useApiList(scheduleEndpoints.listSchedules, {
    fund_id: fundId,
    has_ended: tab === 'ended',
  });
  return (
    <RecordBrowser
      title={TITLE}
      backHref="/fund"
      toolbar={<Tabs options={TABS} value={tab} onChange={setTab} />}
      list={schedules}
      describeRow={(schedule) => describeScheduleRow(schedule, formatAmount)}
      renderDetail={(id, item) => <ScheduleDetail id={id} listedSchedule={item} />}
      empty={{
        title: 'No schedules here',
        message:
          'To give later or regularly, recommend a grant and choose when under “More options”.',
      }}
    />
  );
}

export function SchedulesScreen(): ReactNode {
  return <FundGate title={TITLE}>{(fund) => <ScheduleBrowser fundId={fund.id} />}</FundGate>;
}
