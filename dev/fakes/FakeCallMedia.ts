import type {
  CallMediaOptions,
  CallMediaService,
  CallMediaSession,
} from '../../src/services/callMedia';

/** Carries no audio. It connects when it receives an answer, unless `canConnect` is false. */
export class FakeCallMedia implements CallMediaService {
  isMicrophoneGranted = true;
  canConnect = true;
  isOpen = false;
  isMuted = false;
  private options?: CallMediaOptions;

  async requestMicrophone() {
    return this.isMicrophoneGranted;
  }

  async openSession(options: CallMediaOptions): Promise<CallMediaSession> {
    this.options = options;
    this.isOpen = true;
    return {
      createOffer: async () => 'fake offer',
      acceptAnswer: async () => {
        if (this.canConnect) options.onConnectionChange(true);
      },
      setMuted: (isMuted) => void (this.isMuted = isMuted),
      close: () => void (this.isOpen = false),
    };
  }

  dropConnection() {
    this.options?.onConnectionChange(false);
  }
}
