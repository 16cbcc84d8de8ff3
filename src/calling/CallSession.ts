import { hasErrorCode } from '../api/errors';
import { getDisplayName } from '../contacts/displayName';
import type { Services } from '../services/services';
import type { SystemCall, SystemCallEndReason } from '../services/systemCalls';
import {
  advanceCall,
  applyCallRecord,
  endCall,
  type ActiveCall,
  type Call,
  type CallEnd,
  type CallEndReason,
} from './activeCall';
import { CallAudio } from './CallAudio';
import type { CallRequests } from './callRequests';

/** The server plays the busy tone for this long after the call has ended. */
export const BUSY_TONE_DURATION_MS = 3000;

const SYSTEM_END_REASONS: Partial<Record<CallEndReason, SystemCallEndReason>> = {
  owner_hung_up: 'localEnded',
  declined: 'localEnded',
  remote_hung_up: 'remoteEnded',
  busy: 'remoteEnded',
  no_answer: 'unanswered',
  answered_elsewhere: 'answeredElsewhere',
};

export interface CallDependencies extends Pick<Services, 'callMedia' | 'systemCalls'> {
  requests: CallRequests;
}

/** For requests that the server's timeouts or a later sync make up for, and for system UI updates. */
export function ignoreFailure(operation: Promise<unknown>): void {
  operation.catch(() => undefined);
}

/** Keeps one call's state, audio, server record and system call UI in step. */
export class CallSession {
  private readonly audio: CallAudio;
  private ringTimer?: ReturnType<typeof setTimeout>;
  private releaseTimer?: ReturnType<typeof setTimeout>;
  private digitQueue: Promise<unknown> = Promise.resolve();

  constructor(
    public call: ActiveCall,
    private readonly dependencies: CallDependencies,
    private readonly onChange: () => void,
  ) {
    this.audio = new CallAudio({
      callMedia: dependencies.callMedia,
      getIceServers: dependencies.requests.getIceServers,
      sendOffer: (offer) => this.sendOffer(offer),
      sendRestartOffer: (offer, signal) => this.sendRestartOffer(offer, signal),
      onConnected: () => this.handleAudioConnected(),
      onReconnecting: () => this.updateCall({ isReconnecting: true }),
      onTimeout: (reason) => this.endLocally(reason),
    });
  }

  startRinging({ isSilent, ringRemainingMs }: Call): void {
    // Ends the ring on a phone that has gone offline and so receives no event.
    this.ringTimer = setTimeout(() => this.handleRingTimeout(), ringRemainingMs ?? 0);
    ignoreFailure(
      this.dependencies.systemCalls.showIncomingCall(this.getSystemCall(), { isSilent }),
    );
  }

  handleRingTimeout(): void {
    this.setCall(endCall(this.call, 'no_answer'));
  }

  async answerCall(): Promise<void> {
    if (this.call.phase !== 'incoming') return;
    clearTimeout(this.ringTimer);
    this.setCall(advanceCall(this.call, 'connecting', Date.now()));
    await this.connectAudio();
  }

  async connectAudio(): Promise<void> {
    try {
      await this.dependencies.systemCalls.activateCall(this.getSystemCall());
      if (!this.call.end) await this.audio.connect();
    } catch (error) {
      await this.handleConnectError(error);
    }
    if (this.call.end) {
      // The server or the system may have registered the call after it ended here.
      ignoreFailure(this.dependencies.requests.hangUpCall(this.call.id));
      this.releaseResources(this.call.end);
    }
  }

  /** Declines a ringing call, and hangs up any other. */
  hangUp(): void {
    this.endLocally(this.call.phase === 'incoming' ? 'declined' : 'owner_hung_up');
  }

  /** Ends an answer from the system call UI that cannot use the microphone. */
  failAnswer(): void {
    this.setCall(advanceCall(this.call, 'connecting', Date.now()));
    this.endLocally('microphone_denied');
  }

  /** Hangs up, and stops the busy tone of a call that has already ended. */
  close(): void {
    this.hangUp();
    if (this.call.end && this.releaseTimer) this.releaseResources(this.call.end);
  }

  applyRecord(record: Call): void {
    this.setCall(applyCallRecord(this.call, record, Date.now()));
  }

  updateCall(changes: Partial<ActiveCall>): void {
    this.setCall({ ...this.call, ...changes });
  }

  /** A ringing call stays on screen. */
  minimizeCall(): void {
    if (this.call.phase !== 'incoming') this.updateCall({ isMinimized: true });
  }

  setMuted(isMuted: boolean): void {
    this.updateCall({ isMuted });
    ignoreFailure(this.dependencies.systemCalls.setMuted(this.call.id, isMuted));
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    // The system corrects this if it returns to a headset.
    this.updateCall({ audioRoute: isSpeakerOn ? 'speaker' : 'earpiece' });
    this.dependencies.systemCalls.setSpeakerOn(isSpeakerOn);
  }

  resumeCall(): void {
    ignoreFailure(this.dependencies.systemCalls.resumeCall(this.call.id));
  }

  /** Plays and sends a digit of the app's own keypad. */
  pressKey(digit: string): Promise<void> {
    ignoreFailure(this.dependencies.systemCalls.playKeyTone(this.call.id, digit));
    return this.sendDigits(digit);
  }

  /** Sends one request at a time, so that digits arrive in the order in which they were pressed. */
  async sendDigits(digits: string): Promise<void> {
    this.updateCall({ digits: this.call.digits + digits });
    const sendRequest = () => this.dependencies.requests.sendDigits(this.call.id, digits);
    this.digitQueue = this.digitQueue.then(sendRequest, sendRequest);
    await this.digitQueue;
  }

  handleNetworkChange(): void {
    if (!this.call.end) this.audio.reconnect();
  }

  private async handleConnectError(error: unknown) {
    if (!hasErrorCode(error, 'call_not_ringing')) {
      this.setCall(endCall(this.call, 'failed', error));
      return;
    }
    // The record ends a call that was missed. One that is still live belongs to another phone.
    await this.reloadRecord();
    this.setCall(endCall(this.call, 'answered_elsewhere'));
  }

  private async sendOffer(offer: string) {
    const { call: record, answer } = await this.dependencies.requests.connectCall(this.call, offer);
    this.setCall(applyCallRecord({ ...this.call, isAccepted: true }, record, Date.now()));
    return answer;
  }

  private async sendRestartOffer(offer: string, signal: AbortSignal) {
    try {
      const { call: record, answer } = await this.dependencies.requests.reconnectCall(
        this.call.id,
        offer,
        signal,
      );
      this.applyRecord(record);
      return answer;
    } catch (error) {
      if (hasErrorCode(error, 'call_ended')) await this.reloadRecord();
      throw error;
    }
  }

  private async reloadRecord() {
    const record = await this.dependencies.requests.getCall(this.call.id).catch(() => null);
    if (record) this.applyRecord(record);
  }

  private handleAudioConnected() {
    const call = { ...this.call, isReconnecting: false };
    // The server bridges a waiting caller as soon as audio flows, so no event is needed.
    this.setCall(call.direction === 'in' ? advanceCall(call, 'connected', Date.now()) : call);
  }

  private endLocally(reason: CallEndReason) {
    if (this.call.end) return;
    const { declineCall, hangUpCall } = this.dependencies.requests;
    ignoreFailure(reason === 'declined' ? declineCall(this.call.id) : hangUpCall(this.call.id));
    this.setCall(endCall(this.call, reason));
  }

  private setCall(call: ActiveCall) {
    const isNewPhase = call.phase !== this.call.phase;
    this.call = call;
    this.audio.setMuted(call.isMuted || call.isOnHold);
    if (isNewPhase && call.phase === 'connected')
      ignoreFailure(this.dependencies.systemCalls.reportConnected(call.id));
    if (isNewPhase && call.end) this.handleEnd(call.end);
    this.onChange();
  }

  private handleEnd(end: CallEnd) {
    clearTimeout(this.ringTimer);
    if (end.reason === 'busy')
      this.releaseTimer = setTimeout(() => this.releaseResources(end), BUSY_TONE_DURATION_MS);
    else this.releaseResources(end);
  }

  private releaseResources({ reason }: CallEnd) {
    clearTimeout(this.releaseTimer);
    this.releaseTimer = undefined;
    this.audio.close();
    ignoreFailure(
      this.dependencies.systemCalls.reportEnded(
        this.call.id,
        SYSTEM_END_REASONS[reason] ?? 'failed',
      ),
    );
  }

  private getSystemCall(): SystemCall {
    const { id, direction, remoteNumber, contact } = this.call;
    const name = getDisplayName(contact, remoteNumber);
    return { callId: id, direction, remoteNumber, displayName: contact?.vip ? `★ ${name}` : name };
  }
}
