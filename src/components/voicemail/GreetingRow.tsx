import { useNavigation } from '@react-navigation/native';

import { GREETING_KIND_NAMES, useGreeting } from '../../voicemail/useGreeting';
import { SettingsRow } from '../ui';

/** A row for a SettingsGroup that names the kind of greeting and opens its editor. */
export function GreetingRow() {
  const navigation = useNavigation();
  const { data: greeting } = useGreeting();
  return (
    <SettingsRow
      icon="mic"
      tone="accent"
      title="Voicemail greeting"
      detail={greeting && GREETING_KIND_NAMES[greeting.kind]}
      onPress={() => navigation.navigate('Greeting')}
    />
  );
}
