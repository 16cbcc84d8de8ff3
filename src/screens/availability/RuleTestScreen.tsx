import { useState } from 'react';

import { getErrorText } from '../../api/errorTexts';
import type { Schemas } from '../../api/types';
import { explainEvaluation } from '../../availability/evaluationText';
import {
  UNKNOWN_CALLER,
  useRuleTest,
  type RuleTest,
  type RuleTestResult,
} from '../../availability/ruleTest';
import type { Availability } from '../../availability/useAvailability';
import { AutoReplyPreview } from '../../components/availability/AutoReplyPreview';
import { AvailabilityGate } from '../../components/availability/AvailabilityGate';
import { OutcomeCard } from '../../components/availability/OutcomeCard';
import { RuleSteps } from '../../components/availability/RuleSteps';
import { TestCallerRow } from '../../components/availability/TestCallerRow';
import { TestTimeRow } from '../../components/availability/TestTimeRow';
import {
  CardSkeleton,
  NavBar,
  NoticeCard,
  ScrollScreen,
  SegmentedControl,
  SettingsGroup,
  Text,
  type Segment,
} from '../../components/ui';
import { getDisplayName } from '../../contacts/displayName';
import { spacing } from '../../theme';

const TITLE = 'Test my rules';

const CHANNELS: Segment<Schemas['RoutingChannel']>[] = [
  { value: 'call', label: 'A call', icon: 'call-outline', selectedIcon: 'call' },
  { value: 'text', label: 'A text', icon: 'chatbubble-outline', selectedIcon: 'chatbubble' },
];

export function RuleTestScreen() {
  return (
    <AvailabilityGate title={TITLE}>
      {(availability) => <RuleTestForm availability={availability} />}
    </AvailabilityGate>
  );
}

function RuleTestForm({ availability }: { availability: Availability }) {
  const [test, setTest] = useState<RuleTest>({
    channel: 'call',
    caller: UNKNOWN_CALLER,
    time: availability.now,
  });
  const { data: result, error, refetch } = useRuleTest(test);

  return (
    <ScrollScreen background="grouped" header={<NavBar title={TITLE} />}>
      <SegmentedControl
        label="What comes in"
        options={CHANNELS}
        value={test.channel}
        onChange={(channel) => setTest({ ...test, channel })}
      />
      <SettingsGroup dividerInset={spacing.lg}>
        <TestCallerRow caller={test.caller} onChange={(caller) => setTest({ ...test, caller })} />
        <TestTimeRow
          availability={availability}
          time={test.time}
          onChange={(time) => setTest({ ...test, time })}
        />
      </SettingsGroup>
      {error && (
        <NoticeCard
          tone="danger"
          icon="cloud-offline"
          title="Couldn’t run the test"
          message={getErrorText(error)}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {!error &&
        (result ? <Result result={result} availability={availability} /> : <CardSkeleton />)}
      <Text variant="footnote" color="textMuted" align="center">
        This is only a test. Nobody is called or texted.
      </Text>
    </ScrollScreen>
  );
}

function Result({ result, availability }: { result: RuleTestResult; availability: Availability }) {
  const { evaluation, test } = result;
  const replyText = evaluation.autoReply ?? evaluation.missedCallReply;
  const explanation = explainEvaluation(evaluation, {
    callerName: getDisplayName(test.caller.contact, test.caller.remoteNumber),
    time: test.time,
    weekly: availability.weekly,
  });
  return (
    <>
      <OutcomeCard action={evaluation.action} explanation={explanation} />
      {replyText && (
        <AutoReplyPreview title="Auto-reply, at most once in 12 hours" text={replyText} />
      )}
      <RuleSteps channel={test.channel} evaluation={evaluation} />
    </>
  );
}
