import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  describeTimelineItem,
  getTimelineRecord,
  type TimelineItem,
} from '../../../contacts/timelineItems';
import { formatListTime } from '../../../lib/time';
import { spacing, useIsLargeText } from '../../../theme';
import { IconTile, Row, Text } from '../../ui';
import { TranscriptPreview } from '../../voicemail/TranscriptPreview';

export function TimelineRow({ item, contactName }: { item: TimelineItem; contactName: string }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  const { icon, tone, title, detail } = describeTimelineItem(item, contactName);
  const { at, remoteNumber } = getTimelineRecord(item);
  const voicemail = item.type === 'call' ? item.call.voicemail : null;

  function openItem() {
    if (item.type === 'message') {
      navigation.navigate('Conversation', { remoteNumber, messageId: item.message.id });
    } else if (voicemail) {
      navigation.navigate('VoicemailDetail', { voicemailId: voicemail.id });
    } else {
      navigation.navigate('Conversation', { remoteNumber });
    }
  }

  return (
    <Row onPress={openItem}>
      <IconTile icon={icon} tone={tone} shape="circle" />
      <View style={styles.fill}>
        <View style={!isLargeText && styles.titleLine}>
          <Text variant="subhead" weight="semibold" numberOfLines={lineCount} style={styles.title}>
            {title}
          </Text>
          <Text variant="footnote" color="textMuted">
            {formatListTime(at)}
          </Text>
        </View>
        {detail ? (
          <Text variant="footnote" color="textMuted" numberOfLines={lineCount}>
            {detail}
          </Text>
        ) : (
          voicemail && <TranscriptPreview voicemail={voicemail} variant="footnote" />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flexGrow: 1, flexShrink: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
