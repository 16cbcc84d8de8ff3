export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushMessage {
  title: string | null;
  body: string | null;
  data: Record<string, unknown>;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Asks for permission if the owner has not decided yet. Resolves to null when it is denied. */
  register(): Promise<DeviceToken | null>;
  /** Calls `handler` for each push that arrives in the foreground. Returns the unsubscriber. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Calls `handler` for each tapped notification, including one that launched the app. */
  onOpen(handler: (message: PushMessage) => void): () => void;
  /** Removes the delivered notifications and the app icon's badge. */
  clearNotifications(): Promise<void>;
}
