import { getDayInTimeZone } from '@philanthropy/core/calendar/day';
import { estimateReadingMinutes } from '@philanthropy/core/library/rules';
import type { Resource } from '@philanthropy/core/library/schemas';
import type { ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { formatLocalDay } from '@/platform/locale';
import { useCurrentUser } from '@/session/current-user';
import { Fact } from '@/ui/fact';
import { Column, Divider } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { RESOURCE_KIND_LABELS } from './labels';
import { LazyMarkdown } from './markdown/lazy-markdown';
import { VideoPlayer } from './video-player';

/** `toolbar` is for the staff's buttons. */
export function Reader({
  resource,
  toolbar,
}: {
  resource: Resource;
  toolbar?: ReactNode;
}): ReactNode {
  const { kind, body, media_url, published_at } = resource;
  const { getCauseLabel } = useCauses();
  const { time_zone } = useCurrentUser();
  const readingTime = kind !== 'video' && `${estimateReadingMinutes(body)} minute read`;
  return (
    <Screen
      eyebrow={joinDetails(RESOURCE_KIND_LABELS[kind], readingTime)}
      title={resource.title}
      subtitle={resource.summary}
    >
      {toolbar}
      {media_url === null ? <Divider /> : <VideoPlayer url={media_url} />}
      <LazyMarkdown text={body} />
      <Column gap="sm">
        <Divider />
        <Fact label="Topics">{resource.topics.join(', ')}</Fact>
        <Fact label="Causes">{resource.causes.map(getCauseLabel).join(', ')}</Fact>
        <Fact label="Published">
          {published_at
            ? formatLocalDay(getDayInTimeZone(new Date(published_at), time_zone))
            : 'Not yet'}
        </Fact>
      </Column>
    </Screen>
  );
}
