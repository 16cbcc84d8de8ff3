import type { ReactNode } from 'react';

import { useAvailability, type Availability } from '../../availability/useAvailability';
import { PendingScreen } from '../system/PendingScreen';

interface AvailabilityGateProps {
  /** The screen's title. */
  title: string;
  children: (availability: Availability) => ReactNode;
}

/** Renders a screen once the settings are loaded, and its loading or error state until then. */
export function AvailabilityGate({ title, children }: AvailabilityGateProps) {
  const { availability, error, refetch } = useAvailability();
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
