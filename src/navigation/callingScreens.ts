import { DialerScreen } from '../screens/calling/DialerScreen';
import { getModalOptions } from './transitions';

export const callingScreens = {
  Dialer: { screen: DialerScreen, options: getModalOptions },
} as const;
