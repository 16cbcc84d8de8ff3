import { StyleSheet, View } from 'react-native';

import { spacing, useFontScale } from '../../theme';
import { useOpenLegalPage } from '../account/useOpenLegalPage';
import { Text, TextLink } from '../ui';

const SPACE_WIDTH = 3;

/** One sentence with two links. They are separate views, because nested text has no `hitSlop`. */
export function ConsentNote() {
  const openLegalPage = useOpenLegalPage();
  const wordGap = { columnGap: SPACE_WIDTH * useFontScale() };
  return (
    <View style={[styles.sentence, wordGap]}>
      <Text variant="caption" color="textMuted" align="center">
        By continuing you accept the
      </Text>
      <View style={[styles.links, wordGap]}>
        <TextLink variant="caption" label="Terms" onPress={() => openLegalPage('termsUrl')} />
        <Text variant="caption" color="textMuted">
          and
        </Text>
        <TextLink
          variant="caption"
          label="Privacy Policy"
          onPress={() => openLegalPage('privacyUrl')}
        />
      </View>
    </View>
  );
}

const wrappingLine = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'center',
} as const;

const styles = StyleSheet.create({
  sentence: { ...wrappingLine, marginTop: spacing.sm },
  links: { ...wrappingLine, flexShrink: 1 },
});
