import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import {
  AUTO_REPLIES,
  MAX_AUTO_REPLY_LENGTH,
  type AutoReplyField,
} from '../../availability/autoReplies';
import { useUpdateAvailability, type Availability } from '../../availability/useAvailability';
import { AutoReplySwitch } from '../../components/availability/AutoReplySwitch';
import { AvailabilityGate } from '../../components/availability/AvailabilityGate';
import { RequestError } from '../../components/system/RequestError';
import {
  Button,
  formatCounter,
  NavBar,
  ScrollScreen,
  Section,
  TextCard,
  useDiscardGuard,
} from '../../components/ui';
import { countCodePoints } from '../../lib/textLength';

export function AutoReplyScreen({ route }: StaticScreenProps<{ field: AutoReplyField }>) {
  const { field } = route.params;
  const title = `${AUTO_REPLIES[field].name} reply`;
  return (
    <AvailabilityGate title={title}>
      {(availability) => (
        <AutoReplyEditor title={title} field={field} availability={availability} />
      )}
    </AvailabilityGate>
  );
}

interface AutoReplyEditorProps {
  title: string;
  field: AutoReplyField;
  availability: Availability;
}

function AutoReplyEditor({ title, field, availability }: AutoReplyEditorProps) {
  const navigation = useNavigation();
  const textUpdate = useUpdateAvailability();
  const [initialText] = useState(availability[field]);
  const [text, setText] = useState(initialText);
  const { allowLeaving } = useDiscardGuard(text !== initialText);
  const { explanation } = AUTO_REPLIES[field];
  const isTooLong = countCodePoints(text) > MAX_AUTO_REPLY_LENGTH;

  function saveReply() {
    textUpdate.mutate(
      { [field]: text },
      {
        onSuccess() {
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  }

  const footer = (
    <>
      <RequestError error={textUpdate.error} />
      <Button
        label="Save auto-reply"
        isLoading={textUpdate.isPending}
        isDisabled={isTooLong}
        onPress={saveReply}
      />
    </>
  );

  return (
    <ScrollScreen background="grouped" header={<NavBar title={title} />} footer={footer}>
      <AutoReplySwitch field={field} availability={availability} />
      <Section footer={`${explanation} Each number gets at most one auto-reply in 12 hours.`}>
        <TextCard
          label="Auto-reply text"
          placeholder="Leave this empty to use the standard reply."
          value={text}
          onChangeText={setText}
          detail={formatCounter(text, MAX_AUTO_REPLY_LENGTH)}
          error={isTooLong ? 'This reply is too long to send.' : undefined}
        />
      </Section>
    </ScrollScreen>
  );
}
