import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useReservedNumber } from '../../account/useAccount';
import { formatPhoneNumber } from '../../lib/phone';
import { formatDuration } from '../../lib/time';
import { useCountdown } from '../../lib/useNow';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Divider, Icon, RADIO_ROW_DIVIDER_INSET, RadioRow, SectionHeader, Text } from '../ui';

/** Below this window width the timer omits its words, so that the number stays on one line. */
const MIN_REGULAR_WIDTH = 360;

export interface NumberSelection {
  selectedNumber?: string;
  onSelect: (e164: string) => void;
}

interface NumberListProps extends NumberSelection {
  title: string;
  detail?: string;
  numbers: { e164: string; locality: string }[];
}

export function NumberList({ title, detail, numbers, selectedNumber, onSelect }: NumberListProps) {
  const styles = useStyles();
  const reservation = useReservedNumber();

  return (
    <View>
      <SectionHeader title={title} detail={detail} style={styles.header} />
      <View role="radiogroup" aria-label={title}>
        {numbers.map(({ e164, locality }, index) => {
          const isSelected = e164 === selectedNumber;
          const followsSelection = numbers[index - 1]?.e164 === selectedNumber;
          const reservedUntil = e164 === reservation?.e164 ? reservation.reservedUntil : null;
          return (
            <Fragment key={e164}>
              <View style={(index === 0 || isSelected || followsSelection) && styles.hidden}>
                <Divider inset={RADIO_ROW_DIVIDER_INSET} />
              </View>
              <RadioRow
                title={formatPhoneNumber(e164)}
                subtitle={locality}
                isSelected={isSelected}
                onPress={() => onSelect(e164)}
                trailing={
                  isSelected && reservedUntil ? (
                    <ReservationTimer reservedUntil={reservedUntil} />
                  ) : null
                }
                style={[styles.row, isSelected && styles.selectedRow]}
              />
            </Fragment>
          );
        })}
      </View>
    </View>
  );
}

function ReservationTimer({ reservedUntil }: { reservedUntil: string }) {
  const styles = useStyles();
  const remainingSeconds = useCountdown(Date.parse(reservedUntil));
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const time = formatDuration(remainingSeconds);
  const label = remainingSeconds > 0 ? `Held for ${time}` : 'Hold ended';
  return (
    <View style={styles.timer}>
      <Icon isInline name="timer-outline" size={12} color="primaryText" />
      <Text aria-label={label} variant="caption" weight="semibold" color="primaryText" isTabular>
        {isCompact ? time : label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: 0 },
  hidden: { opacity: 0 },
  row: {
    minHeight: 66,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  selectedRow: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
}));
