import { workshopEndpoints, type Workshop } from '@philanthropy/core/workshops/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/views/query-view';

interface WorkshopPaneProps {
  id: string;
  /** The list's copy, shown while the workshop loads. */
  listedWorkshop: Workshop | undefined;
  children: (workshop: Workshop) => ReactNode;
}

/** Loads a workshop and draws its header, for the member's and the staff's detail pane. */
export function WorkshopPane({ id, listedWorkshop, children }: WorkshopPaneProps): ReactNode {
  const workshopQuery = useApiQuery(
    workshopEndpoints.getWorkshop,
    { id },
    { placeholderData: listedWorkshop },
  );
  return (
    <QueryView query={workshopQuery}>
      {(workshop) => (
        <Screen isName eyebrow={workshop.series} title={workshop.title}>
          {children(workshop)}
        </Screen>
      )}
    </QueryView>
  );
}
