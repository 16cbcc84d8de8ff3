import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatListTime } from '../../lib/time';
import { spacing, useIsLargeText } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { ContactTitle } from '../contacts/ContactTitle';
import { HighlightedText, ListRow, Text } from '../ui';

interface MessageResultRowProps {
  message: Schemas['MessageWithContact'];
  text: string;
  /** Highlighted in `text`. */
  query?: string;
  /** Replaces the time. */
  tag?: ReactNode;
  hasDivider?: boolean;
  hasLabelDots?: boolean;
}

/** One message outside its conversation. It opens the conversation at that message. */
export function MessageResultRow({
  message,
  text,
  query,
  tag,
  hasDivider,
  hasLabelDots,
}: MessageResultRowProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id: messageId, contact, remoteNumber } = message;
  return (
    <ListRow
      minHeight={70}
      hasDivider={hasDivider}
      leading={<ContactAvatar contact={contact} />}
      onPress={() => navigation.navigate('Conversation', { remoteNumber, messageId })}
    >
      <View style={styles.content}>
        <View style={isLargeText ? styles.stackedHeading : styles.heading}>
          <ContactTitle
            contact={contact}
            remoteNumber={remoteNumber}
            hasLabelDots={hasLabelDots}
            style={isLargeText ? styles.stackedTitle : styles.title}
          />
          {tag || (
            <Text variant="footnote" color="textMuted">
              {formatListTime(message.at)}
            </Text>
          )}
        </View>
        <HighlightedText
          text={text}
          query={query}
          variant="subhead"
          color="textMuted"
          numberOfLines={2}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingVertical: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedHeading: { alignItems: 'flex-start', gap: 2 },
  stackedTitle: { maxWidth: '100%' },
  title: { flex: 1 },
});
