import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppConfig } from '../../account/useAppConfig';
import { useSessionStore } from '../../auth/sessionStore';
import { Awning } from '../../components/auth/Awning';
import { ConsentNote } from '../../components/auth/ConsentNote';
import { PlatformSignInButtons } from '../../components/auth/PlatformSignInButtons';
import { Button, Heading } from '../../components/ui';
import { spacing, useFontScale } from '../../theme';

/** Below this window height, divided by the font scale, the logo and title shrink to make room. */
const MIN_REGULAR_HEIGHT = 700;

const INTRODUCTION = {
  title: 'Your business line,\non the phone you own',
  message: 'Call and text customers from a second number. Your personal one stays private.',
};

const END_NOTICES = {
  expired: {
    title: 'Please sign in again',
    message: 'You were signed out, so your business line can’t ring on this phone.',
  },
  accountDeleted: {
    title: 'Your account was deleted',
    message: 'Your number is released, and your records are being erased.',
  },
};

export function WelcomeScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isCompact = useWindowDimensions().height / useFontScale() < MIN_REGULAR_HEIGHT;
  const { bottom } = useSafeAreaInsets();
  const { data: config } = useAppConfig();
  const endReason = useSessionStore((state) => state.status === 'signedOut' && state.endReason);

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Awning isCompact={isCompact} />
      <View style={styles.introduction}>
        <Heading
          align="center"
          variant={isCompact ? 'title2' : 'title1'}
          {...(endReason ? END_NOTICES[endReason] : INTRODUCTION)}
        />
      </View>
      <View style={styles.actions}>
        <Button
          icon="mail-outline"
          label="Continue with e-mail"
          onPress={() => navigation.navigate('EmailEntry')}
        />
        {config && <PlatformSignInButtons settings={config.signInProviders} />}
        <ConsentNote />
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
});
