import { AutoReplyScreen } from '../screens/availability/AutoReplyScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { OfficeHoursScreen } from '../screens/availability/OfficeHoursScreen';
import { RuleTestScreen } from '../screens/availability/RuleTestScreen';

export const availabilityScreens = {
  Availability: AvailabilityScreen,
  OfficeHours: { screen: OfficeHoursScreen, options: { animation: 'slide_from_bottom' } },
  AutoReply: AutoReplyScreen,
  RuleTest: RuleTestScreen,
} as const;
