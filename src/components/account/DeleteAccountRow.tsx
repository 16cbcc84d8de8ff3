import { useState } from 'react';

import { SettingsRow } from '../ui';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountRow() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow
        icon="trash"
        tone="danger"
        title="Delete account"
        titleColor="danger"
        hasChevron={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <DeleteAccountSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
