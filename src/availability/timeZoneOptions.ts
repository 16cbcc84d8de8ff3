import moment, { type Moment } from 'moment-timezone';

import { formatTime } from '../lib/time';
import { formatTimeZone, formatTimeZoneCity, TIME_ZONE_NAMES, toZonedTime } from '../lib/timeZone';

function describeZone(zone: string): string {
  if (zone === 'UTC') {
    return 'Coordinated Universal Time';
  }
  return zone in TIME_ZONE_NAMES ? formatTimeZoneCity(zone) : zone.replaceAll('_', ' ');
}

/** Lists `selectedZone`, the named zones, the zones of `country` and then every other zone. */
export function listTimeZoneOptions(selectedZone: string, country: string, now: Moment) {
  const namedZones = Object.keys(TIME_ZONE_NAMES);
  const zones = new Set([
    ...(namedZones.includes(selectedZone) ? [] : [selectedZone]),
    ...namedZones,
    ...[country, ...moment.tz.countries()].flatMap((code) => moment.tz.zonesForCountry(code)),
  ]);
  return Array.from(zones, (zone) => ({
    value: zone,
    label: formatTimeZone(zone),
    description: describeZone(zone),
    // A getter, because reading a zone unpacks its rules and only the visible rows need them.
    get detail() {
      return formatTime(toZonedTime(now, zone));
    },
  }));
}
