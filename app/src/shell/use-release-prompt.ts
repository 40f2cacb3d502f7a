import { useEffect } from 'react';
import { watchForRelease } from '@/platform/releases';
import { showToast } from '@/ui/toast';

function offerRelease(installRelease: () => void): void {
  showToast({
    message: 'A new version is ready.',
    action: { label: 'Reload', onPress: installRelease },
  });
}

export function useReleasePrompt(): void {
  // A browser can forbid service workers. The app then works, though only online.
  useEffect(() => void watchForRelease(offerRelease).catch(console.warn), []);
}
