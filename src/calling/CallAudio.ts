import type { CallMediaService, CallMediaSession, IceServer } from '../services/callMedia';

// The server enforces the same timeouts. These end the call on a phone that cannot reach it.
export const CONNECT_TIMEOUT_MS = 10_000;
export const RECONNECT_TIMEOUT_MS = 15_000;
export const ICE_RESTART_INTERVAL_MS = 3500;

interface CallAudioOptions {
  callMedia: CallMediaService;
  getIceServers: () => Promise<IceServer[]>;
  /** Each resolves to the server's SDP answer. */
  sendOffer: (offer: string) => Promise<string>;
  sendRestartOffer: (offer: string, signal: AbortSignal) => Promise<string>;
  onConnected: () => void;
  onReconnecting: () => void;
  onTimeout: (reason: 'media_timeout' | 'connection_lost') => void;
}

/** One call's audio connection, with its timeouts and ICE restarts. */
export class CallAudio {
  private status: 'connecting' | 'connected' | 'reconnecting' | 'closed' = 'connecting';
  private session?: CallMediaSession;
  private isMediaConnected = false;
  private isMuted = false;
  private timeoutTimer?: ReturnType<typeof setTimeout>;
  private restartTimer?: ReturnType<typeof setTimeout>;
  private restartController?: AbortController;

  constructor(private readonly options: CallAudioOptions) {}

  /** Resolves after the SDP exchange. `onConnected` follows once audio flows. */
  async connect(): Promise<void> {
    const { callMedia, getIceServers, sendOffer, onTimeout } = this.options;
    this.timeoutTimer = setTimeout(() => onTimeout('media_timeout'), CONNECT_TIMEOUT_MS);
    const session = await callMedia.openSession({
      iceServers: await getIceServers(),
      onConnectionChange: (isConnected) => this.handleConnectionChange(isConnected),
    });
    if (this.isClosed()) return session.close();
    this.session = session;
    session.setMuted(this.isMuted);

    const offer = await session.createOffer();
    if (this.isClosed()) return;
    const answer = await sendOffer(offer);
    if (!this.isClosed()) await session.acceptAnswer(answer);
  }

  /** Restarts ICE now, and again at intervals until audio flows or the timeout expires. */
  reconnect(): void {
    if (this.status === 'connected') {
      this.status = 'reconnecting';
      this.timeoutTimer = setTimeout(
        () => this.options.onTimeout('connection_lost'),
        RECONNECT_TIMEOUT_MS,
      );
      this.options.onReconnecting();
    }
    if (this.status !== 'reconnecting') return;
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(() => this.reconnect(), ICE_RESTART_INTERVAL_MS);
    // `restartTimer` repeats a failed attempt.
    this.restartIce().catch(() => undefined);
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.session?.setMuted(isMuted);
  }

  close(): void {
    this.status = 'closed';
    this.clearTimers();
    this.restartController?.abort();
    this.session?.close();
    this.session = undefined;
  }

  private async restartIce() {
    if (!this.session) return;
    // A request on the previous network can hang, and its answer would not match the new offer.
    this.restartController?.abort();
    this.restartController = new AbortController();
    const { signal } = this.restartController;

    const answer = await this.options.sendRestartOffer(await this.session.createOffer(), signal);
    if (signal.aborted) return;
    await this.session.acceptAnswer(answer);
    // A connection that never dropped reports no state change.
    if (this.isMediaConnected) this.markConnected();
  }

  private handleConnectionChange(isConnected: boolean) {
    this.isMediaConnected = isConnected;
    if (isConnected) this.markConnected();
    else if (this.status === 'connected') this.reconnect();
  }

  private markConnected() {
    if (this.isClosed()) return;
    this.status = 'connected';
    this.clearTimers();
    this.options.onConnected();
  }

  private isClosed() {
    return this.status === 'closed';
  }

  private clearTimers() {
    clearTimeout(this.timeoutTimer);
    clearTimeout(this.restartTimer);
  }
}
