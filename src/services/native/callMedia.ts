import { mediaDevices, RTCPeerConnection } from '@livekit/react-native-webrtc';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import type { CallMediaService } from '../callMedia';
import { createPeerSession } from '../peerSession';

/** Remote audio plays without a view, through the audio session that the system call UI activates. */
export const nativeCallMedia: CallMediaService = {
  async requestMicrophone() {
    // Android answers a request only once the app is in the foreground, even when it is granted.
    if ((await getRecordingPermissionsAsync()).granted) return true;
    return (await requestRecordingPermissionsAsync()).granted;
  },

  async openSession({ iceServers, onConnectionChange }) {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const tracks = stream.getAudioTracks();
    const connection = new RTCPeerConnection({ iceServers });
    for (const track of tracks) connection.addTrack(track, stream);

    const session = createPeerSession(connection, tracks, onConnectionChange);
    return {
      ...session,
      close() {
        session.close();
        // Unlike in a browser, `stop` only disables a track. `release` frees the native capturer.
        stream.release();
      },
    };
  },
};
