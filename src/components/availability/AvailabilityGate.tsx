import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAvailability, type Availability } from '../../availability/useAvailability';
import { PendingScreen } from '../system/PendingScreen';
import { Button, EmptyState, NavBar, Screen } from '../ui';

interface AvailabilityGateProps {
  /** The screen's title. */
  title: string;
  children: (availability: Availability) => ReactNode;
}

/** Renders a screen once the settings are loaded, and its loading or error state until then. */
export function AvailabilityGate({ title, children }: AvailabilityGateProps) {
  const navigation = useNavigation();
  const { availability, hasNumber, error, refetch } = useAvailability();
  if (!hasNumber) {
    return (
      <Screen background="grouped" header={<NavBar title={title} />}>
        <EmptyState
          icon="call"
          title="Your number was released"
          message="Pick a new number to set hours and auto-replies."
        >
          <Button label="Get a new number" onPress={() => navigation.navigate('Paywall')} />
        </EmptyState>
      </Screen>
    );
  }
  return availability ? (
    children(availability)
  ) : (
    <PendingScreen
      title={title}
      errorTitle="Couldn’t load your rules"
      error={error}
      onRetry={refetch}
    />
  );
}
