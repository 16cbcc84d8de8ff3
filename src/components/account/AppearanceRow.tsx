import { useState } from 'react';

import { useAppearanceStore, type Appearance } from '../../theme';
import { OptionSheet, SettingsRow, type Option } from '../ui';

const OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System', detail: 'Same as your phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow() {
  const { appearance, setAppearance } = useAppearanceStore();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsRow
        icon="contrast"
        tone="accent"
        title="Appearance"
        detail={OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="Appearance"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}
