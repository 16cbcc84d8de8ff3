import moment from 'moment';
import { View } from 'react-native';

import { TRIAL_DAY_COUNT } from '../../account/subscription';
import { useAccount } from '../../account/useAccount';
import { formatPhoneNumber } from '../../lib/phone';
import { formatLongDate } from '../../lib/time';
import { useNow } from '../../lib/useNow';
import { createThemedStyles, spacing } from '../../theme';
import { IconTile, Text } from '../ui';

export function TrialTimeline() {
  const styles = useStyles();
  const { phoneNumber } = useAccount();
  const trialEnd = moment(useNow()).add(TRIAL_DAY_COUNT, 'days');
  const numberText = phoneNumber ? formatPhoneNumber(phoneNumber.e164) : 'Your number';
  const steps = [
    { icon: 'call', title: 'Today', text: `${numberText} goes live. Nothing to pay.` },
    {
      icon: 'lock-open',
      title: `Days 1 to ${TRIAL_DAY_COUNT}`,
      text: 'Call and text your customers for free.',
    },
    {
      icon: 'card',
      title: formatLongDate(trialEnd),
      text: 'Subscribe by then to keep your line on.',
    },
  ] as const;

  return (
    <View>
      {steps.map(({ icon, title, text }, index) => {
        const isCurrent = index === 0;
        const isLast = index === steps.length - 1;
        return (
          <View key={icon} style={styles.step}>
            <View style={styles.marker}>
              <IconTile
                icon={icon}
                tone={isCurrent ? 'solid' : 'primary'}
                size={40}
                shape="circle"
              />
              {!isLast && <View style={[styles.connector, isCurrent && styles.currentConnector]} />}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <Text variant="headline">{title}</Text>
              <Text variant="subhead" color="textSecondary">
                {text}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 4, backgroundColor: colors.primarySoft },
  currentConnector: { backgroundColor: colors.primaryMuted },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.xxl },
}));
