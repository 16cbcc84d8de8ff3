import { formatShortTime } from '../lib/time';
import { formatUpcomingTime } from './lineStatus';
import type { Availability } from './useAvailability';
import { getDayIntervals, parseTimeOfDay } from './weeklyHours';

export interface DndOption {
  id: 'hour' | 'closing' | 'tomorrow' | 'indefinite' | 'custom';
  title: string;
  detail?: string;
  /** An ISO time, or null for no end. */
  endsAt: string | null;
}

const DEFAULT_MORNING_TIME = '08:00';

/** Tomorrow's first opening time, or 8 AM on a day without office hours. */
function getTomorrowMorning({ now, officeHoursEnabled, weekly }: Availability) {
  const tomorrow = now.clone().add(1, 'day').startOf('day');
  const [firstInterval] = officeHoursEnabled ? getDayIntervals(weekly, tomorrow.day()) : [];
  const time = parseTimeOfDay(firstInterval?.start ?? DEFAULT_MORNING_TIME);
  return tomorrow.set({ hour: time.getHours(), minute: time.getMinutes() });
}

/** Lists the preset end times of do not disturb. */
export function listDndOptions(availability: Availability): DndOption[] {
  const { closesAt } = availability.lineStatus;
  const inOneHour = availability.now.clone().add(1, 'hour').startOf('minute');
  const tomorrowMorning = getTomorrowMorning(availability);
  const options: (DndOption | null)[] = [
    {
      id: 'hour',
      title: 'For 1 hour',
      detail: `Until ${formatShortTime(inOneHour)}`,
      endsAt: inOneHour.toISOString(),
    },
    closesAt === null
      ? null
      : {
          id: 'closing',
          title: `Until ${formatUpcomingTime(closesAt, availability)}`,
          detail: 'Closing time',
          endsAt: closesAt,
        },
    {
      id: 'tomorrow',
      title: 'Until tomorrow',
      detail: `${tomorrowMorning.format('ddd')}, ${formatShortTime(tomorrowMorning)}`,
      endsAt: tomorrowMorning.toISOString(),
    },
    { id: 'indefinite', title: 'Until I turn it off', endsAt: null },
  ];
  return options.filter((option) => option !== null);
}

/** Nothing is preselected while do not disturb is on, so that the main action turns it off. */
export function getDefaultDndOptionId({ dndOn, lineStatus }: Availability): DndOption['id'] | null {
  if (dndOn) {
    return null;
  }
  return lineStatus.closesAt ? 'closing' : 'hour';
}
