/** `blocked` can be undone only in the system's settings. */
export type PushPermission = 'unavailable' | 'undecided' | 'blocked' | 'granted';

export interface PushListeners {
  /** A push arrived while the app was open. */
  onReceive: () => void;
  /** The user tapped a push, also the one that launched the app. */
  onOpen: (notificationId: string) => void;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Undefined where this device cannot be pushed to. */
  getToken(): Promise<string | undefined>;
  /** Returns the function that stops listening. */
  watchPushes(listeners: PushListeners): () => void;
  /** Clears the pushes on display and unregisters the device. */
  stopPushes(): Promise<void>;
}
