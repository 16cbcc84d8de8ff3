import type { ReactNode } from 'react';

import { useAppConfig } from '../../account/useAppConfig';
import { getErrorText } from '../../api/errorTexts';
import type { Schemas } from '../../api/types';
import { CardSkeleton, ErrorState, Screen, ScrollScreen } from '../ui';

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
    <ScrollScreen header={header}>
      <CardSkeleton />
    </ScrollScreen>
  );
}
