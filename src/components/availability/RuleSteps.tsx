import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radii,
  spacing,
  useIsLargeText,
  type ColorToken,
} from '../../theme';
import { Card, Row, RowDetail, Section, Tag, Text } from '../ui';

type Step = Schemas['RoutingStep'];
type Channel = Schemas['RoutingChannel'];

const RULE_NAMES = {
  blocked: 'Blocked contact',
  spam: 'Likely spam',
  suspended: 'Line paused',
  do_not_disturb: 'Do not disturb',
  off_hours: 'Outside office hours',
  unknown_caller: 'Unknown number',
  muted: 'Muted contact',
};

const DEFAULT_RULE_NAMES: Record<Channel, string> = {
  call: 'Everyone else rings',
  text: 'Every other text notifies',
};

const RESULT_TEXTS = {
  disabled: 'Off',
  no_match: 'No',
  exempt: 'Let through',
  not_reached: 'Not reached',
};

const REASON_NOTES: Record<Schemas['RoutingReason'], string> = {
  blocked: 'They never reach you',
  spam: 'Spam blocking is on',
  suspended: 'Every call goes to voicemail',
  do_not_disturb: 'It applies to VIPs too',
  off_hours: 'Only VIP contacts get through',
  vip: 'VIP contacts still get through',
  unknown_caller: 'Screening is on',
  muted: 'They make no sound',
  available: 'No rule stands in the way',
};

interface RuleStepsProps {
  channel: Channel;
  evaluation: Schemas['RoutingEvaluation'];
}

export function RuleSteps({ channel, evaluation }: RuleStepsProps) {
  // Suspension is not one of the owner's rules, so it is listed only when it decides.
  const steps = evaluation.steps.filter(
    ({ rule, result }) => rule !== 'suspended' || result === 'decides',
  );
  return (
    <Section title="Rules, in order" detail="The first match decides">
      <Card isPadded={false} role="list">
        {steps.map(({ rule, result }, index) => (
          <StepRow
            key={rule}
            number={index + 1}
            name={rule === 'default' ? DEFAULT_RULE_NAMES[channel] : RULE_NAMES[rule]}
            result={result}
            decisionNote={REASON_NOTES[evaluation.reason]}
          />
        ))}
      </Card>
    </Section>
  );
}

interface StepRowProps {
  number: number;
  name: string;
  result: Step['result'];
  decisionNote: string;
}

const STEP_COLORS = {
  passed: { name: 'text', number: 'textSecondary' },
  decides: { name: 'primaryText', number: 'onPrimary' },
  not_reached: { name: 'textMuted', number: 'textMuted' },
} as const satisfies Record<string, { name: ColorToken; number: ColorToken }>;

function StepRow({ number, name, result, decisionNote }: StepRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isDeciding = result === 'decides';
  const colors = STEP_COLORS[isDeciding || result === 'not_reached' ? result : 'passed'];
  return (
    <Row accessible role="listitem" style={[styles.row, isDeciding && styles.decidingRow]}>
      <View
        style={[
          styles.badge,
          isDeciding && styles.decidingBadge,
          result === 'not_reached' && styles.unreachedBadge,
        ]}
      >
        <Text
          variant="caption"
          weight="semibold"
          color={colors.number}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {number}
        </Text>
      </View>
      <View style={isLargeText ? styles.stack : styles.line}>
        <View style={styles.content}>
          <Text variant="subhead" weight={isDeciding ? 'semibold' : 'medium'} color={colors.name}>
            {name}
          </Text>
          {isDeciding && (
            <Text variant="footnote" color="textSecondary">
              {decisionNote}
            </Text>
          )}
        </View>
        {isDeciding ? (
          <Tag tone="solid" label="Decides" />
        ) : (
          <RowDetail>{RESULT_TEXTS[result]}</RowDetail>
        )}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: 42, paddingVertical: 9 },
  decidingRow: { backgroundColor: colors.primarySoft },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  decidingBadge: { backgroundColor: colors.primary },
  unreachedBadge: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stack: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  content: { flexShrink: 1 },
}));
