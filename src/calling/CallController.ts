import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { SystemCallListeners } from '../services/systemCalls';
import { createActiveCall, type ActiveCall, type Call, type CallIdentity } from './activeCall';
import { CallSession, ignoreFailure, type CallDependencies } from './CallSession';

/** Owns this phone's one call, and routes server records and system call UI events to it. */
export class CallController {
  readonly store = createStore<{ call: ActiveCall | null }>(() => ({ call: null }));
  session: CallSession | null = null;
  /** A call rings once: a late push or response does not bring it back. */
  private readonly presentedCallIds = new Set<string>();
  private isStopped = false;

  constructor(private readonly dependencies: CallDependencies) {}

  /** Listens to the system call UI. The returned function stops listening and ends any call. */
  start(): () => void {
    this.isStopped = false;
    const unsubscribe = this.dependencies.systemCalls.subscribe(this.createSystemListeners());
    // The socket can deliver `ready` and a ring while the account is still loading.
    this.syncLiveCalls();
    return () => {
      this.isStopped = true;
      unsubscribe();
      this.closeSession();
    };
  }

  placeCall(remoteNumber: string, contact: Call['contact']): void {
    if (this.isInCall()) return;
    this.openSession({
      id: randomUUID(),
      direction: 'out',
      remoteNumber,
      contact,
      screening: null,
    }).connectAudio();
  }

  isInCall(): boolean {
    return this.session !== null && !this.session.call.end;
  }

  dismissEndedCall(): void {
    if (!this.isInCall()) this.closeSession();
  }

  /** Reads a call that an event named. */
  syncCall(callId: string): void {
    ignoreFailure(this.loadCall(callId));
  }

  /** Catches up on events that were missed while the socket was down. */
  syncLiveCalls(): void {
    if (this.session && this.isInCall()) this.syncCall(this.session.call.id);
    const liveCalls = this.dependencies.requests.listLiveCalls();
    ignoreFailure(
      liveCalls.then((records) => records.forEach((record) => this.applyRecord(record))),
    );
  }

  private async loadCall(callId: string) {
    this.applyRecord(await this.dependencies.requests.getCall(callId));
  }

  private applyRecord(record: Call) {
    if (this.isStopped) return;
    if (this.session?.call.id === record.id) {
      this.session.applyRecord(record);
    } else if (this.isInCall()) {
      if (record.endReason === 'line_busy') this.session?.updateCall({ divertedCall: record });
    } else if (
      record.direction === 'in' &&
      record.state === 'ringing' &&
      !this.presentedCallIds.has(record.id)
    ) {
      this.openSession(record).startRinging(record);
    }
  }

  private openSession(identity: CallIdentity): CallSession {
    const previousSession = this.session;
    const session = new CallSession(createActiveCall(identity), this.dependencies, () =>
      this.handleSessionChange(session),
    );
    this.session = session;
    previousSession?.close();
    this.presentedCallIds.add(identity.id);
    this.store.setState({ call: session.call });
    return session;
  }

  private closeSession() {
    const { session } = this;
    this.session = null;
    session?.close();
    this.store.setState({ call: null });
  }

  private handleSessionChange(session: CallSession) {
    if (session !== this.session) return;
    const hasJustEnded = session.call.end !== null && !this.store.getState().call?.end;
    this.store.setState({ call: session.call });
    // Another call may have started to ring before this phone learned that its call was over.
    if (hasJustEnded) this.syncLiveCalls();
  }

  private findLiveSession(callId: string): CallSession | null {
    return this.isInCall() && this.session?.call.id === callId ? this.session : null;
  }

  /** Returns the session of a call that the system announced, or ends a stale ring and returns null. */
  private async resolveSystemCall(callId: string): Promise<CallSession | null> {
    if (!this.findLiveSession(callId)) await this.loadCall(callId);
    const session = this.findLiveSession(callId);
    if (!session) await this.dependencies.systemCalls.reportEnded(callId, 'remoteEnded');
    return session;
  }

  private async answerSystemCall(callId: string) {
    const { callMedia, systemCalls } = this.dependencies;
    try {
      const session = await this.resolveSystemCall(callId);
      if (session?.call.phase !== 'incoming') return;
      if (await callMedia.requestMicrophone()) await session.answerCall();
      else session.failAnswer();
    } catch {
      await systemCalls.reportEnded(callId, 'failed');
    }
  }

  private endSystemCall(callId: string) {
    if (this.presentedCallIds.has(callId)) {
      this.findLiveSession(callId)?.hangUp();
      return;
    }
    // The owner declined before the app had read the call.
    this.presentedCallIds.add(callId);
    ignoreFailure(this.dependencies.requests.declineCall(callId));
    ignoreFailure(this.dependencies.systemCalls.reportEnded(callId, 'localEnded'));
  }

  private createSystemListeners(): SystemCallListeners {
    return {
      onIncoming: (callId) => ignoreFailure(this.resolveSystemCall(callId)),
      onAnswer: (callId) => ignoreFailure(this.answerSystemCall(callId)),
      onEnd: (callId) => this.endSystemCall(callId),
      // Android runs no JavaScript timers in the background, so the session's own may not fire.
      onRingTimeout: (callId) => this.findLiveSession(callId)?.handleRingTimeout(),
      onDigits: (digits) => this.session && ignoreFailure(this.session.sendDigits(digits)),
      onMuteChange: (isMuted) => this.session?.updateCall({ isMuted }),
      onHoldChange: (isOnHold) => this.session?.updateCall({ isOnHold }),
      onAudioRouteChange: (audioRoute) => this.session?.updateCall({ audioRoute }),
    };
  }
}
