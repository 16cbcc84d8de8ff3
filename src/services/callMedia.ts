export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface CallMediaOptions {
  iceServers: IceServer[];
  /** Called with true when audio starts to flow, and with false when it stops. */
  onConnectionChange: (isConnected: boolean) => void;
}

/** One call's audio connection to the server. */
export interface CallMediaSession {
  /** Returns an SDP offer. Every offer after the first restarts ICE. */
  createOffer(): Promise<string>;
  acceptAnswer(sdp: string): Promise<void>;
  setMuted(isMuted: boolean): void;
  /** Closes the connection and releases the microphone. */
  close(): void;
}

export interface CallMediaService {
  /** Asks for the permission if the owner has not decided yet. Resolves to false when it is denied. */
  requestMicrophone(): Promise<boolean>;
  openSession(options: CallMediaOptions): Promise<CallMediaSession>;
}
