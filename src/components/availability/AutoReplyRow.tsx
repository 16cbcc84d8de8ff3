import { useNavigation } from '@react-navigation/native';

import {
  AUTO_REPLIES,
  isAutoReplyEnabled,
  type AutoReplyField,
} from '../../availability/autoReplies';
import type { Availability } from '../../availability/useAvailability';
import { SettingsRow } from '../ui';

interface AutoReplyRowProps {
  field: AutoReplyField;
  availability: Availability;
}

export function AutoReplyRow({ field, availability }: AutoReplyRowProps) {
  const navigation = useNavigation();
  const { name, tone } = AUTO_REPLIES[field];
  return (
    <SettingsRow
      icon="flash"
      tone={tone}
      title={`${name} auto-reply`}
      subtitle={availability[field]}
      subtitleLineCount={1}
      detail={isAutoReplyEnabled(field, availability) ? undefined : 'Off'}
      onPress={() => navigation.navigate('AutoReply', { field })}
    />
  );
}
