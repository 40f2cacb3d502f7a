/** A native app gets its releases from the store, so there is nothing to watch. */
export const watchForRelease: (
  onRelease: (installRelease: () => void) => void,
) => Promise<void> = async () => {};
