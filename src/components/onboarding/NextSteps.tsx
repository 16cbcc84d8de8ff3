import { useNavigation } from '@react-navigation/native';

import { SettingsGroup, SettingsRow } from '../ui';

export function NextSteps() {
  const navigation = useNavigation();
  return (
    <SettingsGroup title="Make it yours">
      <SettingsRow
        icon="time"
        tone="success"
        title="Set your office hours"
        subtitle="Choose when your phone rings"
        onPress={() => navigation.navigate('Availability')}
      />
      <SettingsRow
        icon="mic"
        tone="accent"
        title="Record a greeting"
        subtitle="What callers hear at voicemail"
        onPress={() => navigation.navigate('Greeting')}
      />
      <SettingsRow
        icon="people"
        title="Import your customers"
        subtitle="From your phone or Square"
        onPress={() => navigation.navigate('ImportContacts', {})}
      />
    </SettingsGroup>
  );
}
