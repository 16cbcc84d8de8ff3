import type { CallMediaOptions, CallMediaSession } from './callMedia';

/** The part of RTCPeerConnection that React Native WebRTC and browsers have in common. */
interface PeerConnection {
  readonly connectionState: string;
  readonly remoteDescription: unknown;
  onconnectionstatechange: unknown;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  setLocalDescription(description: { type: 'offer'; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  close(): void;
}

interface MicrophoneTrack {
  enabled: boolean;
  stop(): void;
}

/** Wraps a `connection` to which the microphone's `tracks` have been added. */
export function createPeerSession(
  connection: PeerConnection,
  tracks: MicrophoneTrack[],
  onConnectionChange: CallMediaOptions['onConnectionChange'],
): CallMediaSession {
  connection.onconnectionstatechange = () => {
    const state = connection.connectionState;
    if (state === 'connected') onConnectionChange(true);
    if (state === 'disconnected' || state === 'failed') onConnectionChange(false);
  };

  return {
    // The offer does not wait for ICE gathering: the server learns each local address, relayed
    // ones included, from the connectivity checks that it receives.
    async createOffer() {
      const { sdp } = await connection.createOffer({
        iceRestart: Boolean(connection.remoteDescription),
      });
      if (!sdp) throw new Error('createOffer returned no sdp');
      await connection.setLocalDescription({ type: 'offer', sdp });
      return sdp;
    },

    acceptAnswer: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),

    setMuted(isMuted) {
      for (const track of tracks) track.enabled = !isMuted;
    },

    close() {
      connection.onconnectionstatechange = null;
      connection.close();
      for (const track of tracks) track.stop();
    },
  };
}
