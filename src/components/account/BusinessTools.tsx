import { useNavigation } from '@react-navigation/native';

import { useLabels } from '../../contacts/useLabels';
import { formatCount } from '../../lib/formatCount';
import { useSavedReplies } from '../../messaging/savedReplies';
import { AvailabilityRow } from '../availability/AvailabilityRow';
import { CampaignsRow } from '../campaigns/CampaignsRow';
import { SettingsGroup, SettingsRow } from '../ui';

const NAMED_LABEL_COUNT = 2;

/** "Clients, Leads and 4 more" */
function summarizeLabels(labels: { name: string }[]): string {
  const names = labels.slice(0, NAMED_LABEL_COUNT).map(({ name }) => name);
  const remainingCount = labels.length - names.length;
  return names.join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}

/** The Business tab's links. Each one shows the state of what it opens. */
export function BusinessTools() {
  const navigation = useNavigation();
  const labels = useLabels().data;
  const savedReplies = useSavedReplies().data;

  return (
    <SettingsGroup>
      <AvailabilityRow />
      <CampaignsRow />
      <SettingsRow
        icon="pricetag"
        tone="warning"
        title="Labels"
        subtitle={labels?.length ? summarizeLabels(labels) : 'Group your customers'}
        subtitleLineCount={1}
        onPress={() => navigation.navigate('Labels')}
      />
      <SettingsRow
        icon="chatbox-ellipses"
        tone="accent"
        title="Saved replies"
        subtitle={
          savedReplies?.length
            ? formatCount(savedReplies.length, 'reply', 'replies')
            : 'Answer common questions fast'
        }
        onPress={() => navigation.navigate('SavedReplies')}
      />
      <SettingsRow
        icon="settings"
        tone="neutral"
        title="Settings"
        subtitle="Greeting, subscription, account"
        onPress={() => navigation.navigate('Settings')}
      />
    </SettingsGroup>
  );
}
