import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockedNumberRow } from '../../components/contacts/BlockedNumberRow';
import { BlockNumberSheet } from '../../components/contacts/BlockNumberSheet';
import { CardSegment } from '../../components/contacts/CardSegment';
import { NextPageFooter } from '../../components/contacts/NextPageFooter';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { PendingScreen } from '../../components/system/PendingScreen';
import { Button, EmptyState, IconButton, NavBar, Screen, Text } from '../../components/ui';
import { useBlockedNumbers } from '../../contacts/useBlockedNumbers';
import { spacing } from '../../theme';

const TITLE = 'Blocked numbers';

export function BlockedNumbersScreen() {
  const query = useBlockedNumbers();
  const { items, isPending, error } = query;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  if (isPending || (error && items.length === 0)) {
    return (
      <PendingScreen
        title={TITLE}
        errorTitle="Couldn’t load your blocked numbers"
        error={error}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <Screen
      background="grouped"
      header={
        <NavBar
          title={TITLE}
          trailing={
            <IconButton icon="add" iconSize={28} label="Block a number" onPress={openSheet} />
          }
        />
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon="ban"
          title="No blocked numbers"
          message="To block someone, swipe left on their conversation or open their contact."
        >
          <Button variant="soft" icon="keypad" label="Enter a number" onPress={openSheet} />
        </EmptyState>
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.remoteNumber}
          renderItem={({ item, index }) => (
            <CardSegment index={index} rowCount={items.length}>
              <BlockedNumberRow {...item} />
            </CardSegment>
          )}
          onEndReached={query.loadMore}
          ListHeaderComponent={
            <View style={styles.header}>
              <ConnectionBanner />
              <Text variant="footnote" color="textMuted" style={styles.note}>
                Their calls never ring and their texts stay out of your inbox. Tap one to see what
                they sent.
              </Text>
            </View>
          }
          ListFooterComponent={<NextPageFooter query={query} />}
          contentContainerStyle={styles.content}
        />
      )}
      <BlockNumberSheet isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingVertical: spacing.md },
  note: { paddingHorizontal: spacing.lg },
});
