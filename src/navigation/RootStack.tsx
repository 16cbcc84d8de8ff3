import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppStage } from '../account/appStage';
import { accountScreens, onboardingScreens, signInScreens } from './accountScreens';
import { availabilityScreens } from './availabilityScreens';
import { callingScreens } from './callingScreens';
import { campaignScreens } from './campaignScreens';
import { contactScreens } from './contactScreens';
import { messagingScreens } from './messagingScreens';
import { RootLayout } from './RootLayout';
import { searchScreens } from './searchScreens';
import { Tabs } from './Tabs';
import { getPushOptions } from './transitions';
import { voicemailScreens } from './voicemailScreens';

const useIsSigningIn = () => useAppStage() === 'signIn';
const useIsOnboarding = () => useAppStage() === 'onboarding';
const useIsOnboarded = () => useAppStage() === 'main';

export const RootStack = createNativeStackNavigator({
  screenOptions: (props) => ({ headerShown: false, ...getPushOptions(props) }),
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  groups: {
    SignIn: { if: useIsSigningIn, screens: signInScreens },
    Onboarding: { if: useIsOnboarding, screens: onboardingScreens },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        ...messagingScreens,
        ...callingScreens,
        ...contactScreens,
        ...accountScreens,
        ...availabilityScreens,
        ...voicemailScreens,
        ...searchScreens,
        ...campaignScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
