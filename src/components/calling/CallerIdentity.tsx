import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ActiveCall } from '../../calling/activeCall';
import { getDisplayName } from '../../contacts/displayName';
import { useLabelsById } from '../../contacts/useLabels';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radii,
  spacing,
  useFontScale,
  useIsLargeText,
} from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { Icon, LabelDot, Text } from '../ui';
import { RingPulse } from './RingPulse';
import { useIsShortWindow } from './useIsShortWindow';

const MAX_LABEL_COUNT = 3;
/** Two tags fit side by side on a 320-point screen. */
const MAX_TAG_WIDTH = 132;
/** A longer name is set smaller, so that more of it shows. */
const MAX_LARGE_NAME_LENGTH = 24;

/** The other party's avatar, name and tags. `children` is the line below the name. */
export function CallerIdentity({ call, children }: { call: ActiveCall; children: ReactNode }) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const hasSmallAvatar = useIsLargeText() || isShortWindow;
  const name = getDisplayName(call.contact, call.remoteNumber);
  const avatar = <ContactAvatar contact={call.contact} size={hasSmallAvatar ? 56 : 100} />;
  return (
    <View style={styles.identity}>
      {call.phase === 'incoming' ? (
        <RingPulse ringWidth={hasSmallAvatar ? 8 : 17}>{avatar}</RingPulse>
      ) : (
        avatar
      )}
      <Text
        role="heading"
        variant={isShortWindow || name.length > MAX_LARGE_NAME_LENGTH ? 'title1' : 'largeTitle'}
        color="onCall"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      {children}
      <CallerTags call={call} />
    </View>
  );
}

function CallerTags({ call: { contact, screening } }: { call: ActiveCall }) {
  const styles = useStyles();
  const labels = useLabelsById(contact?.labelIds);
  const hiddenLabelCount = labels.length - MAX_LABEL_COUNT;
  if (!contact?.vip && !screening && labels.length === 0) return null;
  return (
    <View style={styles.tags}>
      {contact?.vip && (
        <CallerTag
          label="VIP"
          isGold
          symbol={<Icon isInline name="star" size={13} color="callEnd" />}
        />
      )}
      {screening && (
        <CallerTag
          label="Screened call"
          symbol={<Icon isInline name="shield-checkmark" size={14} color="onCall" />}
        />
      )}
      {labels.slice(0, MAX_LABEL_COUNT).map(({ id, name, color }) => (
        <CallerTag
          key={id}
          label={name}
          symbol={
            <View style={styles.dotRing}>
              <LabelDot color={color} size={8} />
            </View>
          }
        />
      ))}
      {hiddenLabelCount > 0 && <CallerTag label={`+${hiddenLabelCount} more`} />}
    </View>
  );
}

function CallerTag({
  label,
  symbol,
  isGold,
}: {
  label: string;
  symbol?: ReactNode;
  isGold?: boolean;
}) {
  const styles = useStyles();
  const maxWidth = MAX_TAG_WIDTH * useFontScale();
  return (
    <View style={[styles.tag, { maxWidth }, isGold && styles.goldTag]}>
      {symbol}
      <Text
        variant="footnote"
        weight={isGold ? 'semibold' : 'medium'}
        color={isGold ? 'callEnd' : 'onCall'}
        numberOfLines={1}
        style={styles.tagLabel}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  identity: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.sm },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: spacing.tight,
    marginTop: spacing.md,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    backgroundColor: colors.callFill,
  },
  goldTag: { backgroundColor: colors.brandGold },
  tagLabel: { flexShrink: 1 },
  dotRing: { padding: 1, borderRadius: radii.full, backgroundColor: colors.onCall },
}));
