import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Moment } from 'moment';

import { getData } from '../api/client';
import { useServerEvent } from '../api/events';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { WITHHELD_NUMBER } from '../lib/phone';

/** Who calls or texts in a rule test. */
export interface TestCaller {
  remoteNumber: string;
  contact?: Schemas['ContactSummary'];
  /** Replaces the number of a caller that stands for a kind of caller. */
  label?: string;
  spamScore?: number;
}

/** 555-0199 is reserved for fiction, so it is no customer's number. */
export const UNKNOWN_CALLER: TestCaller = {
  label: 'An unknown number',
  remoteNumber: '+12025550199',
};
export const PRIVATE_CALLER: TestCaller = {
  label: 'A private number',
  remoteNumber: WITHHELD_NUMBER,
};
export const SPAM_CALLER: TestCaller = { ...UNKNOWN_CALLER, label: 'A spam caller', spamScore: 1 };

export interface RuleTest {
  channel: Schemas['RoutingChannel'];
  caller: TestCaller;
  /** In the business's zone. */
  time: Moment;
}

export interface RuleTestResult {
  test: RuleTest;
  evaluation: Schemas['RoutingEvaluation'];
}

/** Has the server route `test`. The previous result, with its own test, stays until the answer. */
export function useRuleTest(test: RuleTest) {
  const api = useApi();
  const body = {
    channel: test.channel,
    remoteNumber: test.caller.remoteNumber,
    spamScore: test.caller.spamScore,
    timestamp: test.time.toISOString(),
  };
  const query = useQuery({
    queryKey: ['routing-evaluation', body],
    queryFn: async (): Promise<RuleTestResult> => ({
      test,
      evaluation: await getData(api.POST('/routing/evaluate', { body })),
    }),
    placeholderData: keepPreviousData,
    // An earlier result may predate a change of the rules, so offline the test fails instead.
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  });
  useServerEvent('availability_changed', () => query.refetch());
  return query;
}
