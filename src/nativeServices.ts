import { createNetworkTransport } from './api/transport';
import { SystemDateTimePicker } from './components/system/SystemDateTimePicker';
import { nativeAddressBook } from './services/native/addressBook';
import { configureAudioEngine } from './services/native/audioEngine';
import { nativeAudioPlayback } from './services/native/audioPlayback';
import { nativeAudioRecorder } from './services/native/audioRecorder';
import { nativeCallMedia } from './services/native/callMedia';
import { registerDeclineTask } from './services/native/declineTask';
import { nativeFiles } from './services/native/files';
import { nativeIdentity } from './services/native/identity';
import { nativeImages } from './services/native/images';
import { nativeProximitySensor } from './services/native/proximitySensor';
import { nativePush } from './services/native/push';
import { nativeSystem } from './services/native/system';
import { NativeSystemCalls } from './services/native/systemCalls';
import { nativeTokenStorage } from './services/native/tokenStorage';
import { nativeUploads } from './services/native/uploads';
import { createServerSubscriptionService } from './services/serverSubscription';
import type { Services } from './services/services';

export function createNativeServices(apiUrl: string): Services {
  const transport = createNetworkTransport(apiUrl);
  configureAudioEngine();
  registerDeclineTask({ transport, tokenStorage: nativeTokenStorage });
  return {
    transport,
    tokenStorage: nativeTokenStorage,
    identity: nativeIdentity,
    push: nativePush,
    createSubscriptionService: (api) => createServerSubscriptionService(api, nativeSystem),
    callMedia: nativeCallMedia,
    systemCalls: new NativeSystemCalls(),
    proximitySensor: nativeProximitySensor,
    system: nativeSystem,
    addressBook: nativeAddressBook,
    files: nativeFiles,
    images: nativeImages,
    uploads: nativeUploads,
    audioPlayback: nativeAudioPlayback,
    audioRecorder: nativeAudioRecorder,
    DateTimePicker: SystemDateTimePicker,
  };
}
