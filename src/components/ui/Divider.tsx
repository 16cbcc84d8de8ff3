import { View } from 'react-native';

import { useTheme } from '../../theme';

/** A horizontal rule that starts `inset` points from the left edge. */
export function Divider({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.border }} />;
}
