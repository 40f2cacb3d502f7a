import { introductionEndpoints } from '@philanthropy/core/introductions/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import type { HeaderProps } from '@/ui/screen';
import { RecordBrowser } from '@/views/record-browser';
import { IntroductionDetail } from './introduction-detail';
import { getIntroductionStatus, getIntroductionTitle } from './labels';

export function IntroductionBrowser(header: HeaderProps & { toolbar: ReactNode }): ReactNode {
  const introductions = useApiList(introductionEndpoints.listMyIntroductions, {});
  return (
    <RecordBrowser
      {...header}
      list={introductions}
      describeRow={(introduction) => ({
        title: getIntroductionTitle(introduction),
        subtitle: introduction.other_region,
        status: getIntroductionStatus(introduction),
      })}
      renderDetail={(id) => <IntroductionDetail id={id} />}
      empty={{
        title: 'No introductions yet',
        message:
          'Tell the advisory team whom you’d like to meet. No name is shared until you both agree.',
      }}
    />
  );
}
