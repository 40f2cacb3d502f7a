import { HOUR_MS } from '@philanthropy/core/calendar/day';

/**
 * Registers the service worker. A release that is already downloaded is installed at launch.
 * One that arrives later goes to `onRelease`, so that a reload never interrupts the user.
 */
export async function watchForRelease(
  onRelease: (installRelease: () => void) => void,
): Promise<void> {
  // The dev server has no service worker, and a browser allows none on plain http.
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  const { Workbox } = await import('workbox-window');
  const workbox = new Workbox('/sw.js');
  const installRelease = (): void => workbox.messageSkipWaiting();
  // Offline, the check fails, and the next one tries again.
  const checkForRelease = (): void => void workbox.update().catch(() => undefined);

  workbox.addEventListener('waiting', ({ wasWaitingBeforeRegister }) =>
    wasWaitingBeforeRegister ? installRelease() : onRelease(installRelease),
  );
  workbox.addEventListener('controlling', ({ isUpdate, isExternal }) => {
    if (isUpdate || isExternal) window.location.reload();
  });
  await workbox.register();
  checkForRelease();
  setInterval(checkForRelease, HOUR_MS);
  document.addEventListener('visibilitychange', checkForRelease);
}
