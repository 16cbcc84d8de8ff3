import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import type { CampaignMessageKind } from '../../campaigns/models';
import { useCampaignMessages } from '../../campaigns/useCampaigns';
import {
  CampaignMessageRow,
  MESSAGE_ROW_DIVIDER_INSET,
} from '../../components/campaigns/detail/CampaignMessageRow';
import { CardSegment } from '../../components/contacts/CardSegment';
import { NextPageFooter } from '../../components/contacts/NextPageFooter';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { PendingScreen } from '../../components/system/PendingScreen';
import { NavBar, Screen } from '../../components/ui';
import { spacing } from '../../theme';

const TITLES: Record<CampaignMessageKind, string> = {
  replies: 'Replies',
  failures: 'Failed texts',
};

type CampaignMessagesScreenProps = StaticScreenProps<{
  campaignId: string;
  kind: CampaignMessageKind;
}>;

export function CampaignMessagesScreen({ route }: CampaignMessagesScreenProps) {
  const { campaignId, kind } = route.params;
  const query = useCampaignMessages(campaignId, kind);
  const { items: messages, isPending, error, refetch } = query;
  const title = TITLES[kind];

  if (isPending || (error && messages.length === 0)) {
    const errorTitle = `Couldn’t load the ${title.toLowerCase()}`;
    return <PendingScreen title={title} errorTitle={errorTitle} error={error} onRetry={refetch} />;
  }
  return (
    <Screen background="grouped" header={<NavBar title={title} />}>
      <ConnectionBanner style={styles.banner} />
      <FlashList
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => (
          <CardSegment
            index={index}
            rowCount={messages.length}
            dividerInset={MESSAGE_ROW_DIVIDER_INSET}
          >
            <CampaignMessageRow message={item} />
          </CardSegment>
        )}
        onEndReached={query.loadMore}
        ListFooterComponent={<NextPageFooter query={query} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  content: { padding: spacing.lg, paddingTop: spacing.sm },
});
