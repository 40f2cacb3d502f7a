import {
  missionMatchEndpoints,
  type MissionMatch,
} from '@philanthropy/core/mission-matches/endpoints';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApiQuery } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { useSelection } from '@/views/list-detail';

interface MissionMatches {
  matchesQuery: UseQueryResult<{ matches: MissionMatch[] }>;
  describeReason: (match: MissionMatch) => string;
  openMatch: (match: MissionMatch) => void;
}

export function useMissionMatches(fundId: string): MissionMatches {
  const matchesQuery = useApiQuery(missionMatchEndpoints.getMissionMatches, { fund_id: fundId });
  const { getCauseLabel } = useCauses();
  const { selectRecord } = useSelection();

  function describeReason({ reason, cause, region }: MissionMatch): string {
    const causeLabel = getCauseLabel(cause);
    const sentences: Record<MissionMatch['reason'], string> = {
      focus_cause: `${causeLabel} is one of your causes`,
      past_cause: `You’ve given to ${causeLabel} before`,
      past_region: `You’ve given to ${causeLabel} in ${region}`,
    };
    return sentences[reason];
  }

  function openMatch({ kind, id }: MissionMatch): void {
    if (kind === 'nonprofit') selectRecord(id);
    else router.push(kind === 'pool' ? `/pools?id=${id}` : `/learn?id=${id}`);
  }

  return { matchesQuery, describeReason, openMatch };
}
