import { View } from 'react-native';

import { createThemedStyles, radii } from '../../../theme';
import { EmptyState, IconIllustration, Row, SettingsGroup, Text } from '../../ui';

const STEPS = [
  { text: 'Open ', emphasis: 'Settings' },
  { text: 'Allow access to ', emphasis: 'Contacts' },
  { text: 'Come back and pick people', emphasis: '' },
];

export function AccessDenied() {
  const styles = useStyles();
  return (
    <EmptyState
      illustration={<IconIllustration icon="people" badgeIcon="lock-closed" />}
      title="Contacts access is off"
      message="Shopbell needs it to list your contacts. Only the people you choose are imported."
    >
      <SettingsGroup dividerInset={54}>
        {STEPS.map(({ text, emphasis }, index) => (
          <Row key={text}>
            <View style={styles.stepNumber}>
              <Text
                variant="caption"
                weight="semibold"
                color="primaryText"
                allowFontScaling={false}
              >
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>
              {text}
              <Text weight="semibold">{emphasis}</Text>
            </Text>
          </Row>
        ))}
      </SettingsGroup>
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepNumber: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
  stepText: { flex: 1 },
}));
