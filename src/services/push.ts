import type { Schemas } from '../api/types';

export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type PushData = Schemas['PushData'];
export type PushPresentation = 'alert' | 'hide';

export interface DeviceToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushMessage {
  title: string | null;
  body: string | null;
  data: PushData;
}

/** Each `on…` method returns its unsubscriber. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt, unless the owner has answered it for good. */
  requestPermission(): Promise<PushPermission>;
  /** Needs no permission. */
  register(): Promise<DeviceToken>;
  /** Calls `handler` when the platform issues a token, which `register` can also cause. */
  onToken(handler: (token: string) => void): () => void;
  /** Asks `handler` how to present each push that arrives in the foreground. */
  onMessage(handler: (message: PushMessage) => PushPresentation): () => void;
  /** Calls `handler` for each tapped notification, including one that launched the app. */
  onOpen(handler: (message: PushMessage) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the delivered notifications for which `shouldDismiss` is true. */
  dismissNotifications(shouldDismiss: (message: PushMessage) => boolean): Promise<void>;
  /** Removes all delivered notifications and the app icon's badge. */
  clearNotifications(): Promise<void>;
}
