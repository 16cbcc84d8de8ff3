import { EditRegistrationScreen } from '../screens/account/EditRegistrationScreen';
import { ExportScreen } from '../screens/account/ExportScreen';
import { NumberDetailsScreen } from '../screens/account/NumberDetailsScreen';
import { PaywallScreen } from '../screens/account/PaywallScreen';
import { RegistrationScreen } from '../screens/account/RegistrationScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SubscriptionScreen } from '../screens/account/SubscriptionScreen';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { EmailEntryScreen } from '../screens/auth/EmailEntryScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { NumberReadyScreen } from '../screens/onboarding/NumberReadyScreen';
import { PickNumberScreen } from '../screens/onboarding/PickNumberScreen';
import { RegisterBusinessScreen } from '../screens/onboarding/RegisterBusinessScreen';
import { StartTrialScreen } from '../screens/onboarding/StartTrialScreen';
import { getModalOptions } from './transitions';

export const signInScreens = {
  Welcome: WelcomeScreen,
  EmailEntry: EmailEntryScreen,
  CodeEntry: CodeEntryScreen,
};

export const onboardingScreens = {
  RegisterBusiness: RegisterBusinessScreen,
  PickNumber: PickNumberScreen,
  StartTrial: StartTrialScreen,
};

export const accountScreens = {
  NumberReady: { screen: NumberReadyScreen, options: { animation: 'fade' } },
  Paywall: { screen: PaywallScreen, options: getModalOptions },
  Settings: SettingsScreen,
  NumberDetails: NumberDetailsScreen,
  Subscription: SubscriptionScreen,
  Export: ExportScreen,
  Registration: RegistrationScreen,
  EditRegistration: { screen: EditRegistrationScreen, options: getModalOptions },
} as const;
