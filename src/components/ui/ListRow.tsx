import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { Row, type RowProps } from './Row';

interface ListRowProps extends RowProps {
  /** An Avatar or a tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** 70 for messages and calls, 92 for voicemail, 60 for contacts. */
  minHeight?: number;
  hasDivider?: boolean;
}

/** A row of a full-width list. Its children are stacked, and its divider starts after `leading`. */
export function ListRow({
  leading,
  trailing,
  minHeight = 60,
  hasDivider = true,
  children,
  style,
  ...rowProps
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Row {...rowProps} style={[styles.row, style]}>
      {leading}
      <View style={[styles.body, { minHeight }, hasDivider && styles.divider]}>
        <View style={styles.content}>{children}</View>
        {trailing}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 0, paddingRight: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.transparent,
  },
  divider: { borderBottomColor: colors.border },
  content: { flex: 1 },
}));
