import type {
  SystemCall,
  SystemCallEndReason,
  SystemCallListeners,
  SystemCallService,
} from '../../src/services/systemCalls';

type SystemCallStatus =
  'ringing' | 'ringingSilently' | 'connecting' | 'connected' | SystemCallEndReason;

/** Records what a phone would show. A test acts as the lock screen through `listeners`. */
export class FakeSystemCalls implements SystemCallService {
  readonly statuses = new Map<string, SystemCallStatus>();
  readonly displayNames = new Map<string, string>();
  readonly playedKeyTones: string[] = [];
  listeners?: SystemCallListeners;
  isMuted = false;
  isSpeakerOn = false;

  constructor(private readonly onRingingChange?: (isRinging: boolean) => void) {}

  subscribe(listeners: SystemCallListeners) {
    this.listeners = listeners;
    return () => void (this.listeners = undefined);
  }

  /** This phone has no call history. */
  onDialRequest() {
    return () => {};
  }

  /** Like an Android phone, this one has no PushKit token. */
  onVoipToken() {
    return () => {};
  }

  async showIncomingCall({ callId, displayName }: SystemCall, { isSilent }: { isSilent: boolean }) {
    this.displayNames.set(callId, displayName);
    this.setStatus(callId, isSilent ? 'ringingSilently' : 'ringing');
  }

  async activateCall({ callId }: SystemCall) {
    this.setStatus(callId, 'connecting');
  }

  async reportConnected(callId: string) {
    this.setStatus(callId, 'connected');
  }

  async reportEnded(callId: string, reason: SystemCallEndReason) {
    this.setStatus(callId, reason);
  }

  async setMuted(_callId: string, isMuted: boolean) {
    this.isMuted = isMuted;
  }

  async playKeyTone(_callId: string, digit: string) {
    this.playedKeyTones.push(digit);
  }

  async resumeCall() {
    this.listeners?.onHoldChange(false);
  }

  setSpeakerOn(isSpeakerOn: boolean) {
    this.isSpeakerOn = isSpeakerOn;
  }

  private setStatus(callId: string, status: SystemCallStatus) {
    this.statuses.set(callId, status);
    this.onRingingChange?.([...this.statuses.values()].includes('ringing'));
  }
}
