import { useState } from 'react';

import type { Schemas } from '../../api/types';
import { OptionSheet, SettingsRow, type Option } from '../ui';

type ScreeningMode = Schemas['ScreeningMode'];

const SCREENING_OPTIONS: Option<ScreeningMode>[] = [
  { value: 'off', label: 'Ring', description: 'Screening is off. They ring like anyone else.' },
  {
    value: 'ask_name',
    label: 'Ask for name',
    description: 'They say who’s calling, then your phone rings with their answer.',
  },
  { value: 'voicemail', label: 'Voicemail', description: 'They go straight to voicemail.' },
];

interface ScreeningRowProps {
  value: ScreeningMode;
  onChange: (value: ScreeningMode) => void;
}

export function ScreeningRow({ value, onChange }: ScreeningRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow
        icon="shield-checkmark"
        title="Unknown callers"
        detail={SCREENING_OPTIONS.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Screen unknown callers"
        subtitle="Anyone who isn’t in your contacts."
        options={SCREENING_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
