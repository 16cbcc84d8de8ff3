import type { Moment } from 'moment';

import { useAccount } from '../account/useAccount';
import { useAvailability } from '../availability/useAvailability';
import { toZonedTime } from '../lib/timeZone';
import { useNow } from '../lib/useNow';

export interface BusinessClock {
  timeZone: string;
  /** In `timeZone`. */
  now: Moment;
}

/** The server's time in the business's zone. Until the availability loads, it is the phone's time. */
export function useBusinessClock(): BusinessClock {
  const { availability } = useAvailability();
  const { business } = useAccount();
  const phoneTime = useNow();
  const timeZone = availability?.timezone ?? business?.timezone ?? 'UTC';
  return { timeZone, now: availability?.now ?? toZonedTime(phoneTime, timeZone) };
}
