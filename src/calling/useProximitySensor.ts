import { useEffect } from 'react';

import { useServices } from '../services/useServices';

/** While `usesEarpiece` is true, the screen turns off at the ear, so that a cheek presses nothing. */
export function useProximitySensor(usesEarpiece: boolean): void {
  const { proximitySensor } = useServices();

  useEffect(
    () => (usesEarpiece ? proximitySensor.startMonitoring() : undefined),
    [proximitySensor, usesEarpiece],
  );
}
