import { GreetingScreen } from '../screens/voicemail/GreetingScreen';
import { VoicemailDetailScreen } from '../screens/voicemail/VoicemailDetailScreen';

export const voicemailScreens = {
  // A drag across the waveform must scrub, so only a swipe from the edge goes back.
  VoicemailDetail: { screen: VoicemailDetailScreen, options: { fullScreenGestureEnabled: false } },
  Greeting: GreetingScreen,
} as const;
