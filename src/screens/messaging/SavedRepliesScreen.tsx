import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { getErrorText } from '../../api/errorTexts';
import { SavedReplyRow } from '../../components/messaging/SavedReplyRow';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import {
  Button,
  Card,
  CardSkeleton,
  EmptyState,
  ErrorState,
  Icon,
  NavBar,
  Screen,
  Section,
} from '../../components/ui';
import { useSavedReplies } from '../../messaging/savedReplies';
import { spacing } from '../../theme';

export function SavedRepliesScreen() {
  const navigation = useNavigation();
  return (
    <Screen
      background="grouped"
      header={<NavBar title="Saved replies" />}
      footer={
        <Button
          icon="add"
          label="New saved reply"
          onPress={() => navigation.navigate('SavedReplyForm', {})}
        />
      }
    >
      <ConnectionBanner style={styles.banner} />
      <SavedReplyList />
    </Screen>
  );
}

function SavedReplyList() {
  const navigation = useNavigation();
  const { data: replies, error, refetch } = useSavedReplies();

  if (!replies && error) {
    return (
      <ErrorState
        title="Couldn’t load your saved replies"
        message={getErrorText(error)}
        onRetry={refetch}
      />
    );
  }
  if (replies?.length === 0) {
    return (
      <EmptyState
        icon="chatbox-ellipses"
        title="No saved replies yet"
        message="Write an answer once, such as your rates, and add it to any text with a tap."
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {replies ? (
        <Section footer="In a conversation, tap the button beside the text box to add one.">
          <Card isPadded={false}>
            {replies.map((reply, index) => (
              <SavedReplyRow
                key={reply.id}
                reply={reply}
                hasDivider={index < replies.length - 1}
                trailing={<Icon name="chevron-forward" size={18} color="outline" />}
                onPress={() => navigation.navigate('SavedReplyForm', { reply })}
              />
            ))}
          </Card>
        </Section>
      ) : (
        <CardSkeleton cardHeight={76} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
