import * as Haptics from 'expo-haptics';

const hapticEffects = {
  /** Chips, switches and the contact index. */
  selection: () => Haptics.selectionAsync(),
  /** Keys, send and the swipe threshold. */
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  /** Answer and hang up. */
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  /** Number ready, import complete and campaign sent. */
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  /** A failed send or an invalid form. */
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof hapticEffects;

/** Plays `effect`. A rejection is ignored, because some devices have no haptic engine. */
export function playHaptic(effect: HapticEffect): void {
  hapticEffects[effect]().catch(() => undefined);
}
