import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionStore } from '../../auth/sessionStore';
import { useOpenLegalPage } from '../../components/account/useOpenLegalPage';
import { Awning } from '../../components/auth/Awning';
import { Button, Heading, Text } from '../../components/ui';
import { spacing } from '../../theme';

const INTRODUCTION = {
  title: 'Your business line,\non the phone you own',
  message: 'Call and text customers from a second number. Your personal one stays private.',
};

const EXPIRY_NOTICE = {
  title: 'Please sign in again',
  message: 'You were signed out, so your business line can’t ring on this phone.',
};

export function WelcomeScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  const openLegalPage = useOpenLegalPage();
  const wasExpired = useSessionStore((state) => state.status === 'signedOut' && state.wasExpired);

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Awning />
      <View style={styles.introduction}>
        <Heading align="center" {...(wasExpired ? EXPIRY_NOTICE : INTRODUCTION)} />
      </View>
      <View style={styles.actions}>
        <Button
          icon="mail-outline"
          label="Continue with e-mail"
          onPress={() => navigation.navigate('EmailEntry')}
        />
        <Text variant="caption" color="textMuted" align="center" style={styles.consent}>
          By continuing you accept the{' '}
          <Text
            role="link"
            weight="semibold"
            color="primaryText"
            onPress={() => openLegalPage('termsUrl')}
          >
            Terms
          </Text>{' '}
          and{' '}
          <Text
            role="link"
            weight="semibold"
            color="primaryText"
            onPress={() => openLegalPage('privacyUrl')}
          >
            Privacy Policy
          </Text>
          .
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 0.7,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  consent: { marginTop: spacing.sm },
});
