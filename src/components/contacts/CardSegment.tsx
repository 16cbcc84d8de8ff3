import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Divider } from '../ui';

interface CardSegmentProps {
  index: number;
  rowCount: number;
  /** Where the row's text starts. The default follows a 32-point icon. */
  dividerInset?: number;
  children: ReactNode;
}

/** One row of a card whose rows are the items of a virtualized list. */
export function CardSegment({ index, rowCount, dividerInset = 60, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      {index > 0 && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
