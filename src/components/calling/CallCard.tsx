import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';

/** A translucent card on the call gradient. */
export function CallCard({ children }: { children: ReactNode }) {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.callSurface,
  },
}));
