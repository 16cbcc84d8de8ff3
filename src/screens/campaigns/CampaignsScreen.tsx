import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { useOutboundGuard } from '../../account/useOutboundGuard';
import { useBusinessClock } from '../../campaigns/useBusinessClock';
import { useCampaigns } from '../../campaigns/useCampaigns';
import { CampaignCard } from '../../components/campaigns/CampaignCard';
import { NextPageFooter } from '../../components/contacts/NextPageFooter';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { PendingScreen } from '../../components/system/PendingScreen';
import { usePullToRefresh } from '../../components/system/usePullToRefresh';
import { Button, EmptyState, NavBar, Screen } from '../../components/ui';
import { spacing } from '../../theme';

const TITLE = 'Campaigns';

export function CampaignsScreen() {
  const navigation = useNavigation();
  const guardOutbound = useOutboundGuard();
  const clock = useBusinessClock();
  const query = useCampaigns();
  const { items: campaigns, error, refetch } = query;
  const refreshProps = usePullToRefresh(refetch);
  const openForm = () => guardOutbound(() => navigation.navigate('CampaignForm', {}));

  if (campaigns.length === 0) {
    return query.isPending || error ? (
      <PendingScreen
        title={TITLE}
        errorTitle="Couldn’t load your campaigns"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <Screen background="grouped" header={<NavBar title={TITLE} />}>
        <EmptyState
          icon="megaphone"
          title="No campaigns yet"
          message="Text an offer to everyone with a label. Each customer gets their own text, and only you see the replies."
        >
          <Button icon="add" label="New campaign" onPress={openForm} />
        </EmptyState>
      </Screen>
    );
  }

  const newButton = (
    <Button
      size="small"
      icon="add"
      label="New"
      accessibilityLabel="New campaign"
      onPress={openForm}
    />
  );
  return (
    <Screen background="grouped" header={<NavBar title={TITLE} trailing={newButton} />}>
      <FlashList
        {...refreshProps}
        data={campaigns}
        keyExtractor={(campaign) => campaign.id}
        renderItem={({ item }) => <CampaignCard campaign={item} clock={clock} />}
        // Otherwise a new first card would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={query.loadMore}
        ListHeaderComponent={
          <ConnectionBanner
            offlineMessage="Campaigns keep sending without this phone."
            style={styles.banner}
          />
        }
        ListFooterComponent={<NextPageFooter query={query} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  banner: { marginBottom: spacing.md },
});
