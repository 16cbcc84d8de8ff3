import { DialerScreen } from '../screens/calling/DialerScreen';

export const callingScreens = {
  Dialer: { screen: DialerScreen, options: { animation: 'slide_from_bottom' } },
} as const;
