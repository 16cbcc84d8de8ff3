import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppConfig } from '../../account/useAppConfig';
import { getErrorText } from '../../api/errorTexts';
import type { Schemas } from '../../api/types';
import { radii, sizes, spacing } from '../../theme';
import { ErrorState, Screen, ScrollScreen, Skeleton, SkeletonBlock } from '../ui';

const SKELETON_FIELD_COUNT = 4;

interface AppConfigGateProps {
  /** Shown above the loading and error states. */
  header: ReactNode;
  children: (config: Schemas['AppConfig']) => ReactNode;
}

/** The loading and error states of a screen that needs the operator's settings. */
export function AppConfigGate({ header, children }: AppConfigGateProps) {
  const { data: config, error, refetch } = useAppConfig();
  if (config) {
    return children(config);
  }
  if (error) {
    return (
      <Screen header={header}>
        <ErrorState
          title="Couldn’t reach Shopbell"
          message={getErrorText(error)}
          onRetry={refetch}
        />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header} margin={spacing.xl}>
      <FormSkeleton />
    </ScrollScreen>
  );
}

function FormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      <View style={styles.group}>
        <SkeletonBlock width="72%" height={26} radius={radii.tile} />
        <SkeletonBlock width="92%" isFaint />
      </View>
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.group}>
          <SkeletonBlock width="28%" />
          <SkeletonBlock height={sizes.control} radius={radii.control} isFaint />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl },
  group: { gap: spacing.md },
});
