import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { TextLink } from '../ui';
import { useOpenLegalPage } from './useOpenLegalPage';

/** A centered row of `children`, Terms and Privacy. */
export function LegalLinks({ children }: PropsWithChildren) {
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.row}>
      {children}
      <TextLink
        variant="footnote"
        weight="medium"
        label="Terms"
        onPress={() => openLegalPage('termsUrl')}
      />
      <TextLink
        variant="footnote"
        weight="medium"
        label="Privacy"
        onPress={() => openLegalPage('privacyUrl')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
