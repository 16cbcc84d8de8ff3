import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { useAvailability } from '../../availability/useAvailability';
import { countContacts } from '../../contacts/listEntries';
import { useContactSections } from '../../contacts/useContactList';
import { useGreeting } from '../../voicemail/useGreeting';
import { Icon, SettingsGroup, SettingsRow } from '../ui';

export function NextSteps() {
  const navigation = useNavigation();
  const { availability } = useAvailability();
  const greeting = useGreeting().data;
  const contactSections = useContactSections({ filter: {}, sort: 'name' }).data?.sections ?? [];

  return (
    <SettingsGroup title="Make it yours">
      <StepRow
        icon="time"
        tone="success"
        title="Set your office hours"
        subtitle="Choose when your phone rings"
        isDone={availability?.officeHoursEnabled}
        onPress={() => navigation.navigate('Availability')}
      />
      <StepRow
        icon="mic"
        tone="accent"
        title="Record a greeting"
        subtitle="What callers hear at voicemail"
        isDone={greeting && greeting.kind !== 'default'}
        onPress={() => navigation.navigate('Greeting')}
      />
      <StepRow
        icon="people"
        title="Import your customers"
        subtitle="From your phone or Square"
        isDone={countContacts(contactSections) > 0}
        onPress={() => navigation.navigate('ImportContacts', {})}
      />
    </SettingsGroup>
  );
}

function StepRow({
  isDone,
  ...rowProps
}: ComponentProps<typeof SettingsRow> & { isDone?: boolean }) {
  return (
    <SettingsRow
      {...rowProps}
      hasChevron={!isDone}
      trailing={isDone && <Icon name="checkmark-circle" size={22} color="success" label="Done" />}
    />
  );
}
