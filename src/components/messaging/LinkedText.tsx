import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useBusinessCountry } from '../../account/useAccount';
import { useOutboundGuard } from '../../account/useOutboundGuard';
import { splitLinks, type LinkTarget } from '../../messaging/textLinks';
import { useServices } from '../../services/useServices';
import { Text } from '../ui';

interface LinkedTextProps {
  text: string;
  /** Underlines the links in the surrounding color, for a tinted background. */
  isUnderlined?: boolean;
  /** A link receives the touch, so it must repeat the long press of the control around it. */
  onLongPress?: () => void;
}

/** Goes inside a Text. Web addresses open in the browser, and numbers in Shopbell's dialer. */
export function LinkedText({ text, ...linkProps }: LinkedTextProps) {
  const country = useBusinessCountry();
  const segments = useMemo(() => splitLinks(text, country), [text, country]);
  return segments.map((segment, index) =>
    segment.target ? (
      <Link key={index} text={segment.text} target={segment.target} {...linkProps} />
    ) : (
      segment.text
    ),
  );
}

function Link({
  text,
  target,
  isUnderlined,
  onLongPress,
}: LinkedTextProps & { target: LinkTarget }) {
  const navigation = useNavigation();
  const { system } = useServices();
  const guardOutbound = useOutboundGuard();

  function openTarget() {
    if ('url' in target) {
      system.openUrl(target.url);
    } else {
      guardOutbound(() => navigation.navigate('Dialer', { number: target.phoneNumber }));
    }
  }

  return (
    <Text
      role="link"
      weight={isUnderlined ? 'medium' : 'semibold'}
      color={isUnderlined ? undefined : 'primaryText'}
      onPress={openTarget}
      onLongPress={onLongPress}
      style={isUnderlined && styles.underlined}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
});
