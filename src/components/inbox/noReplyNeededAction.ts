import type { SwipeAction } from '../ui';

export function buildNoReplyNeededAction(onPress: () => void): SwipeAction {
  return { label: 'No reply needed', icon: 'checkmark-circle', tone: 'accent', onPress };
}
