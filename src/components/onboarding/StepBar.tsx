import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { NavBar, ProgressBar, Text } from '../ui';

const STEP_COUNT = 3;

/** The navigation bar of an onboarding step. `step` counts from 1. */
export function StepBar({ step, onBack }: { step: number; onBack?: () => void }) {
  return (
    <NavBar
      onLeadingPress={onBack}
      trailing={
        <Text variant="footnote" color="textMuted" style={styles.label}>
          Step {step} of {STEP_COUNT}
        </Text>
      }
    >
      <ProgressBar label="Setup progress" value={step} max={STEP_COUNT} height={4} isSegmented />
    </NavBar>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: spacing.sm },
});
