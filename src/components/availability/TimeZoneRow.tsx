import type { Moment } from 'moment';
import { useState } from 'react';

import { useBusinessCountry } from '../../account/useAccount';
import { listTimeZoneOptions } from '../../availability/timeZoneOptions';
import { formatTimeZone } from '../../lib/timeZone';
import { OptionSheet, SettingsRow } from '../ui';

interface TimeZoneRowProps {
  /** An IANA zone name. */
  value: string;
  now: Moment;
  onChange: (timeZone: string) => void;
}

export function TimeZoneRow({ value, now, onChange }: TimeZoneRowProps) {
  const country = useBusinessCountry();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow
        icon="globe"
        tone="success"
        title="Time zone"
        detail={formatTimeZone(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Time zone"
        options={isSheetVisible ? listTimeZoneOptions(value, country, now) : []}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
