import { workshopEndpoints, type Workshop } from '@philanthropy/core/workshops/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { getStaffChip } from '@/features/occasions/labels';
import { OccasionDetails } from '@/features/occasions/occasion-details';
import { CancelOccasionButton } from '@/features/occasions/staff/cancel-occasion-button';
import { GuestList } from '@/features/occasions/staff/guest-list';
import { TimeframeTabs, useTimeframe } from '@/features/occasions/timeframe-tabs';
import { useCanManage } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { RecordBrowser } from '@/views/record-browser';
import { describeWorkshopRow } from '../describe-workshop-row';
import { WorkshopPane } from '../workshop-pane';
import { EditWorkshopForm, NewWorkshopPane } from './workshop-editor';

function StaffWorkshopDetail({ workshop }: { workshop: Workshop }): ReactNode {
  const canEdit = useCanManage() && !workshop.is_cancelled;
  return (
    <>
      {canEdit && (
        <ButtonRow>
          <DialogButton label="Edit" title="Edit workshop">
            {(close) => <EditWorkshopForm workshop={workshop} onSuccess={close} />}
          </DialogButton>
          <CancelOccasionButton occasion={workshop} label="Cancel workshop" />
        </ButtonRow>
      )}
      <OccasionDetails occasion={workshop} location={workshop.join_url ?? 'Online'} />
      <GuestList occasion={workshop} />
    </>
  );
}

export function StaffWorkshopsScreen(): ReactNode {
  const canManage = useCanManage();
  const timeframe = useTimeframe();
  const workshops = useApiList(workshopEndpoints.listWorkshops, { timeframe });
  return (
    <RecordBrowser
      title="Workshops"
      backHref="/staff"
      toolbar={<TimeframeTabs />}
      list={workshops}
      describeRow={(workshop) => ({
        ...describeWorkshopRow(workshop, workshop.time_zone),
        subtitle: workshop.series,
        status: getStaffChip(workshop),
      })}
      renderDetail={(id, listedWorkshop) => (
        <WorkshopPane id={id} listedWorkshop={listedWorkshop}>
          {(workshop) => <StaffWorkshopDetail workshop={workshop} />}
        </WorkshopPane>
      )}
      create={canManage && { label: 'New workshop', render: () => <NewWorkshopPane /> }}
      empty={{
        title: `No ${timeframe} workshops`,
        message: 'Add a workshop, and members can register for it in Learn.',
      }}
    />
  );
}
