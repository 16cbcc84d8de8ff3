import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getDisplayName } from '../../contacts/displayName';
import type { ContactSummary } from '../../contacts/types';
import { useLabelsById } from '../../contacts/useLabels';
import { spacing } from '../../theme';
import { HighlightedText, Icon, LabelDot, type TextProps } from '../ui';

const MAX_DOT_COUNT = 3;

interface ContactTitleProps extends Pick<
  TextProps,
  'variant' | 'weight' | 'color' | 'role' | 'numberOfLines'
> {
  contact: ContactSummary | null | undefined;
  remoteNumber: string;
  /** Highlighted in the name. */
  query?: string;
  hasLabelDots?: boolean;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A name or number, followed by the VIP star, the muted icon and the first label dots. */
export function ContactTitle({
  contact,
  remoteNumber,
  hasLabelDots = true,
  iconSize = 14,
  style,
  ...textProps
}: ContactTitleProps) {
  return (
    <View style={[styles.title, style]}>
      <HighlightedText
        text={getDisplayName(contact, remoteNumber)}
        weight={textProps.variant ? undefined : 'medium'}
        numberOfLines={1}
        {...textProps}
        style={styles.name}
      />
      {contact?.vip && <Icon isInline name="star" label="VIP" size={iconSize} color="vip" />}
      {contact?.muted && (
        <Icon isInline name="notifications-off" label="Muted" size={iconSize} color="textMuted" />
      )}
      {hasLabelDots && contact && <LabelDots labelIds={contact.labelIds} />}
    </View>
  );
}

function LabelDots({ labelIds }: { labelIds: string[] }) {
  const labels = useLabelsById(labelIds).slice(0, MAX_DOT_COUNT);
  if (labels.length === 0) {
    return null;
  }
  return (
    <View role="img" aria-label={labels.map((label) => label.name).join(', ')} style={styles.dots}>
      {labels.map((label) => (
        <LabelDot key={label.id} color={label.color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.tight },
  name: { flexShrink: 1, minWidth: 0 },
  dots: { flexDirection: 'row', gap: 3 },
});
