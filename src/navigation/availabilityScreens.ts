import { AutoReplyScreen } from '../screens/availability/AutoReplyScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { OfficeHoursScreen } from '../screens/availability/OfficeHoursScreen';
import { RuleTestScreen } from '../screens/availability/RuleTestScreen';
import { getModalOptions } from './transitions';

export const availabilityScreens = {
  Availability: AvailabilityScreen,
  OfficeHours: { screen: OfficeHoursScreen, options: getModalOptions },
  AutoReply: AutoReplyScreen,
  RuleTest: RuleTestScreen,
} as const;
