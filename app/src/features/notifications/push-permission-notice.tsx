import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { pushService } from '@/platform/push-service';
import type { PushPermission } from '@/platform/push-types';
import { Notice, type NoticeProps } from '@/ui/notice';
import { usePushPermission } from './use-push-notifications';

/** Says whether pushes can reach this device, and offers the step that lets them. */
export function PushPermissionNotice(): ReactNode {
  const { data: permission, refetch } = usePushPermission();

  async function requestPermission(): Promise<void> {
    await pushService.requestPermission();
    await refetch();
  }

  const notices: Record<PushPermission, NoticeProps> = {
    granted: { tone: 'positive', message: 'Push is allowed on this device.' },
    undecided: {
      message: 'Hear of decisions on this device. A push never shows a name or an amount.',
      action: { label: 'Allow push', onPress: () => void requestPermission() },
    },
    blocked: {
      tone: 'caution',
      message: 'Push is switched off for this app in your device’s settings.',
      action: { label: 'Open settings', onPress: () => void Linking.openSettings() },
    },
    unavailable: {
      message: 'Push isn’t available here. It reaches the app on your phone or tablet.',
    },
  };
  return permission && <Notice {...notices[permission]} />;
}
