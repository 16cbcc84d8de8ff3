import { useNavigation } from '@react-navigation/native';

import { useBusinessCountry } from '../../account/useAccount';
import { useIsOnline } from '../../api/connection';
import { formatCount } from '../../lib/formatCount';
import { parseEmergencyNumber, parsePhoneInput } from '../../lib/phone';
import { useFontScale } from '../../theme';
import { Text, TextLink, useAnnouncement } from '../ui';

const MAX_NOTICE_WIDTH = 270;

interface DialerCaptionProps {
  input: string;
  error: string | null;
  /** Null while the search is loading, and after it has failed. */
  matchCount: number | null;
}

/** The line below the dialed number. It shows the most important thing that is true of it. */
export function DialerCaption({ input, error, matchCount }: DialerCaptionProps) {
  const navigation = useNavigation();
  const parsed = parsePhoneInput(input, useBusinessCountry());
  const isOnline = useIsOnline();

  if (parseEmergencyNumber(input)) {
    return (
      <Notice
        color="warning"
        text="This call opens your phone’s own dialer and uses your personal number."
      />
    );
  }
  if (error) return <Notice color="danger" text={error} />;
  if (!isOnline) return <Notice color="textMuted" text="Calls need Wi-Fi or mobile data." />;
  if (matchCount === 0 && parsed.isValid) {
    return (
      <TextLink
        variant="footnote"
        label="Add contact"
        onPress={() => navigation.navigate('ContactForm', { phone: parsed.e164 })}
      />
    );
  }
  return matchCount ? (
    <Text variant="footnote" color="textMuted">
      {formatCount(matchCount, 'matching contact')}
    </Text>
  ) : null;
}

function Notice({ text, color }: { text: string; color: 'warning' | 'danger' | 'textMuted' }) {
  const maxWidth = MAX_NOTICE_WIDTH * useFontScale();
  useAnnouncement(text);
  return (
    <Text
      role="alert"
      variant="footnote"
      weight="medium"
      color={color}
      align="center"
      style={{ maxWidth }}
    >
      {text}
    </Text>
  );
}
