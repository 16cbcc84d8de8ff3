import type {
  DeviceToken,
  PushMessage,
  PushPermission,
  PushService,
} from '../../src/services/push';

type PushHandler = (message: PushMessage) => void;

/** Delivers the pushes that a test emits. An undetermined permission is granted when requested. */
export class FakePushService implements PushService {
  private readonly messageHandlers = new Set<PushHandler>();
  private readonly openHandlers = new Set<PushHandler>();
  deliveredMessages: PushMessage[] = [];

  constructor(
    public permission: PushPermission = 'granted',
    readonly token = 'fake-push-token',
  ) {}

  async getPermission() {
    return this.permission;
  }

  async register(): Promise<DeviceToken | null> {
    if (this.permission === 'denied') {
      return null;
    }
    this.permission = 'granted';
    return { token: this.token, platform: 'android' };
  }

  onMessage(handler: PushHandler) {
    this.messageHandlers.add(handler);
    return () => void this.messageHandlers.delete(handler);
  }

  onOpen(handler: PushHandler) {
    this.openHandlers.add(handler);
    return () => void this.openHandlers.delete(handler);
  }

  async clearNotifications() {
    this.deliveredMessages = [];
  }

  /** Delivers a push for an incoming call, a text or a voicemail. */
  emitMessage(message: PushMessage) {
    this.deliveredMessages.push(message);
    this.messageHandlers.forEach((handler) => handler(message));
  }

  /** Acts as the owner tapping a notification. */
  openMessage(message: PushMessage) {
    this.openHandlers.forEach((handler) => handler(message));
  }
}
