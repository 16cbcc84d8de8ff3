import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Divider } from '../ui';

const DIVIDER_INSET = 60;

interface CardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a card whose rows are the items of a virtualized list. */
export function CardSegment({ index, rowCount, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      {index > 0 && <Divider inset={DIVIDER_INSET} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
