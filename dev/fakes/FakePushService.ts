import type {
  DeviceToken,
  PushMessage,
  PushPermission,
  PushPresentation,
  PushService,
} from '../../src/services/push';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** Delivers the pushes that a test emits. An undetermined permission is granted when requested. */
export class FakePushService implements PushService {
  private token = FAKE_PUSH_TOKEN;
  private tokenHandler?: (token: string) => void;
  private messageHandler?: (message: PushMessage) => PushPresentation;
  private openHandler?: (message: PushMessage) => void;
  private launchMessage?: PushMessage;
  deliveredMessages: PushMessage[] = [];
  badgeCount = 0;

  constructor(public permission: PushPermission = 'granted') {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async register(): Promise<DeviceToken> {
    return { token: this.token, platform: 'android' };
  }

  onToken(handler: (token: string) => void) {
    this.tokenHandler = handler;
    return () => void (this.tokenHandler = undefined);
  }

  onMessage(handler: (message: PushMessage) => PushPresentation) {
    this.messageHandler = handler;
    return () => void (this.messageHandler = undefined);
  }

  onOpen(handler: (message: PushMessage) => void) {
    this.openHandler = handler;
    if (this.launchMessage) {
      handler(this.launchMessage);
      this.launchMessage = undefined;
    }
    return () => void (this.openHandler = undefined);
  }

  async setBadgeCount(count: number) {
    this.badgeCount = count;
  }

  async dismissNotifications(shouldDismiss: (message: PushMessage) => boolean) {
    this.deliveredMessages = this.deliveredMessages.filter((message) => !shouldDismiss(message));
  }

  async clearNotifications() {
    this.deliveredMessages = [];
    this.badgeCount = 0;
  }

  replaceToken(token: string) {
    this.token = token;
    this.tokenHandler?.(token);
  }

  /** Delivers a push, unless the app hides it. */
  emitMessage(message: PushMessage) {
    if (this.messageHandler?.(message) !== 'hide') {
      this.deliveredMessages.push(message);
    }
  }

  /** Acts as the owner tapping a notification. Before the app listens, that tap is its launch. */
  openMessage(message: PushMessage) {
    if (this.openHandler) {
      this.openHandler(message);
    } else {
      this.launchMessage = message;
    }
  }
}
