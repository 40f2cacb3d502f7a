import { workshopEndpoints, type Workshop } from '@philanthropy/core/workshops/endpoints';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAllItems } from '@/api/queries';
import { OccasionDetails } from '@/features/occasions/occasion-details';
import { useDeviceTimeZone } from '@/platform/time-zone';
import { EmptyState } from '@/ui/empty-state';
import { ListHeading } from '@/ui/list-heading';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/screen';
import { useLayout } from '@/ui/use-layout';
import { ListDetail, useSelection } from '@/views/list-detail';
import { QueryView } from '@/views/query-view';
import { describeWorkshopRow } from './describe-workshop-row';
import { RegistrationControls } from './registration-controls';
import { WorkshopPane } from './workshop-pane';

/** `workshops` is in time order, so the series that meets next comes first. */
function SeriesList({
  workshops,
  defaultId,
}: {
  workshops: Workshop[];
  defaultId?: string;
}): ReactNode {
  const { selectedId = defaultId, selectRecord } = useSelection();
  const timeZone = useDeviceTimeZone();
  const seriesNames = [...new Set(workshops.map((workshop) => workshop.series))];
  return (
    <ScrollView>
      {workshops.length === 0 && (
        <EmptyState
          icon={Presentation}
          title="No workshops are planned"
          message="New series appear here. Until then, try a guide."
        />
      )}
      {seriesNames.map((series) => (
        <View key={series} role="group" aria-label={series}>
          <ListHeading title={series} />
          {workshops
            .filter((workshop) => workshop.series === series)
            .map((workshop) => (
              <ListRow
                key={workshop.id}
                {...describeWorkshopRow(workshop, timeZone)}
                isSelected={workshop.id === selectedId}
                onPress={() => selectRecord(workshop.id)}
              />
            ))}
        </View>
      ))}
    </ScrollView>
  );
}

export function WorkshopsBrowser({ tabs }: { tabs: ReactNode }): ReactNode {
  const workshopsQuery = useAllItems(workshopEndpoints.listWorkshops, {});
  const defaultId = useLayout() === 'phone' ? undefined : workshopsQuery.data?.[0]?.id;

  function renderDetail(id: string): ReactNode {
    return (
      <WorkshopPane id={id} listedWorkshop={workshopsQuery.data?.find((item) => item.id === id)}>
        {(workshop) => (
          <OccasionDetails occasion={workshop} location="Online">
            <RegistrationControls workshop={workshop} />
          </OccasionDetails>
        )}
      </WorkshopPane>
    );
  }

  return (
    <ListDetail
      renderDetail={renderDetail}
      placeholder={defaultId ? renderDetail(defaultId) : null}
    >
      <ListScreen title="Learn" toolbar={tabs}>
        <QueryView query={workshopsQuery}>
          {(workshops) => <SeriesList workshops={workshops} defaultId={defaultId} />}
        </QueryView>
      </ListScreen>
    </ListDetail>
  );
}
