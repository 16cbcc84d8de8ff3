import { useState } from 'react';

import { useAccount, useBusinessNumber } from '../../account/useAccount';
import { DisplayNameForm } from '../../components/account/DisplayNameForm';
import { NumberCard } from '../../components/account/NumberCard';
import { NumberStatusTag } from '../../components/account/NumberStatusTag';
import { ReleaseNotice } from '../../components/account/ReleaseNotice';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import {
  BottomSheet,
  DetailRow,
  Icon,
  NavBar,
  ScrollScreen,
  SettingsGroup,
  SettingsRow,
} from '../../components/ui';
import { spacing } from '../../theme';

export function NumberDetailsScreen() {
  const { business } = useAccount();
  const number = useBusinessNumber();
  const [isRenaming, setIsRenaming] = useState(false);
  const stopRenaming = () => setIsRenaming(false);

  return (
    <>
      <ScrollScreen background="grouped" header={<NavBar title="Your number" />}>
        <ConnectionBanner />
        <NumberCard />
        <ReleaseNotice />
        <SettingsGroup dividerInset={spacing.lg}>
          <DetailRow align="right" label="Status">
            <NumberStatusTag />
          </DetailRow>
          {number && <DetailRow align="right" label="Area" value={number.locality} />}
          <DetailRow
            align="right"
            label="Display name"
            value={business?.displayName}
            trailing={<Icon name="pencil" size={16} color="primaryText" />}
            onPress={() => setIsRenaming(true)}
          />
        </SettingsGroup>
        <SettingsGroup title="Good to know">
          <SettingsRow
            icon="shield-checkmark"
            tone="success"
            title="Your own number stays private"
            subtitle="Customers see only your business number when you call or text from Shopbell."
          />
          <SettingsRow
            icon="medkit"
            tone="danger"
            title="Not for emergencies"
            subtitle="Calls to 911 use your phone’s own dialer and your personal number."
          />
        </SettingsGroup>
      </ScrollScreen>
      <BottomSheet title="Display name" isVisible={isRenaming} onClose={stopRenaming}>
        <DisplayNameForm onSaved={stopRenaming} />
      </BottomSheet>
    </>
  );
}
