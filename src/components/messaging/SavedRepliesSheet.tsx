import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { getErrorText } from '../../api/errorTexts';
import { useSavedReplies, type SavedReply } from '../../messaging/savedReplies';
import { spacing } from '../../theme';
import {
  BottomSheet,
  Button,
  Icon,
  ListSkeleton,
  Text,
  TextLink,
  type BottomSheetProps,
} from '../ui';
import { SavedReplyRow } from './SavedReplyRow';

/** The list's share of the window. The rest keeps the conversation readable. */
const MAX_LIST_HEIGHT_RATIO = 0.34;

interface SavedRepliesSheetProps extends Pick<
  BottomSheetProps,
  'isVisible' | 'onClose' | 'onHeightChange'
> {
  onSelect: (reply: SavedReply) => void;
}

export function SavedRepliesSheet({ onSelect, ...sheetProps }: SavedRepliesSheetProps) {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { data: replies, error, isPaused, refetch } = useSavedReplies();

  function runAfterClose(action: () => void) {
    sheetProps.onClose();
    action();
  }

  function renderContent() {
    if (replies?.length) {
      return replies.map((reply, index) => (
        <SavedReplyRow
          key={reply.id}
          reply={reply}
          accessibilityHint="Inserts this reply"
          hasDivider={index < replies.length - 1}
          trailing={<Icon name="add-circle-outline" size={24} color="primaryText" />}
          onPress={() => runAfterClose(() => onSelect(reply))}
        />
      ));
    }
    if (replies) {
      return <Note text="Save the answers you type most, then add one to a text with a tap." />;
    }
    if (isPaused) {
      return <Note text="Your saved replies load when you’re back online." />;
    }
    if (error) {
      return (
        <>
          <Note text={getErrorText(error)} />
          <Button variant="text" icon="refresh" label="Retry" onPress={refetch} />
        </>
      );
    }
    return <ListSkeleton rowCount={3} rowHeight={62} avatarSize={0} />;
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="Saved replies"
      hasScrim={false}
      isScrollable={false}
      headerTrailing={
        replies?.length ? (
          <TextLink
            variant="body"
            weight="medium"
            label="Edit"
            onPress={() => runAfterClose(() => navigation.navigate('SavedReplies'))}
          />
        ) : undefined
      }
      footer={
        <Button
          variant="soft"
          icon="add"
          label="New saved reply"
          onPress={() => runAfterClose(() => navigation.navigate('SavedReplyForm', {}))}
        />
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO }}
      >
        {renderContent()}
      </ScrollView>
    </BottomSheet>
  );
}

function Note({ text }: { text: string }) {
  return (
    <Text variant="subhead" color="textMuted" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg },
});
