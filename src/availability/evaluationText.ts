import type { Moment } from 'moment';

import type { Schemas } from '../api/types';
import { formatTimeOfDay } from './hoursGrid';
import { getDayIntervals, type OfficeInterval } from './weeklyHours';

type Evaluation = Schemas['RoutingEvaluation'];

export interface EvaluationContext {
  callerName: string;
  /** In the business's zone. */
  time: Moment;
  weekly: OfficeInterval[];
}

const SUPPRESSION_TEXTS: Record<Schemas['ReplySuppression'], string> = {
  suspended: 'No auto-reply is sent while your line is paused.',
  blocked: 'Blocked numbers get no auto-reply.',
  opted_out: 'They opted out, so no auto-reply is sent.',
  ineligible_number: 'This number can’t get an auto-reply.',
};

/** Names the nearest opening or closing time of a day on which the server found the line closed. */
function describeClosedTime({ time, weekly }: EvaluationContext): string {
  const intervals = getDayIntervals(weekly, time.day());
  const nextInterval = intervals.find(({ start }) => start > time.format('HH:mm'));
  const lastInterval = intervals.at(-1);
  const days = `${time.format('dddd')}s`;
  if (nextInterval) {
    return `You’re closed until ${formatTimeOfDay(nextInterval.start)} on ${days}`;
  }
  return lastInterval
    ? `You close at ${formatTimeOfDay(lastInterval.end)} on ${days}`
    : `You’re closed on ${days}`;
}

function describeAvailableLine({ steps }: Evaluation, context: EvaluationContext): string {
  switch (steps.find(({ rule }) => rule === 'off_hours')?.result) {
    case 'exempt':
      return `${describeClosedTime(context)}, but you chose Ring for those hours.`;
    case 'disabled':
      return 'Your line is always open.';
    default:
      return 'You’re open at that time.';
  }
}

function describeReason(evaluation: Evaluation, context: EvaluationContext): string {
  switch (evaluation.reason) {
    case 'blocked':
      return `${context.callerName} is blocked.`;
    case 'spam':
      return 'The carrier marks the call as likely spam.';
    case 'suspended':
      return 'Your line is paused.';
    case 'do_not_disturb':
      return 'Do not disturb is on at that time.';
    case 'off_hours':
      return `${describeClosedTime(context)}.`;
    case 'vip':
      return `${describeClosedTime(context)}, but ${context.callerName} is a VIP.`;
    case 'unknown_caller':
      return evaluation.action === 'screen'
        ? 'Your phone rings once they say who’s calling.'
        : 'They aren’t in your contacts.';
    case 'muted':
      return `${context.callerName} is muted.`;
    case 'available':
      return describeAvailableLine(evaluation, context);
  }
}

function describeReply({ autoReply, missedCallReply, replySuppression }: Evaluation): string {
  if (autoReply) {
    return 'They get your auto-reply.';
  }
  if (missedCallReply) {
    return 'If you miss it, they get your auto-reply.';
  }
  return replySuppression ? SUPPRESSION_TEXTS[replySuppression] : 'No auto-reply is sent.';
}

/** Puts the server's decision into the owner's words. */
export function explainEvaluation(evaluation: Evaluation, context: EvaluationContext): string {
  return `${describeReason(evaluation, context)} ${describeReply(evaluation)}`;
}
