import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useBusinessCountry } from '../../account/useAccount';
import { Composer } from '../../components/messaging/Composer';
import { RecipientFields } from '../../components/messaging/RecipientFields';
import { RecipientSuggestions } from '../../components/messaging/RecipientSuggestions';
import { NavBar, Screen, useDiscardGuard } from '../../components/ui';
import { playHaptic } from '../../lib/haptics';
import {
  appendToDraft,
  hasContent,
  NEW_TEXT_DRAFT_KEY,
  takeDraft,
  useDraft,
} from '../../messaging/drafts';
import { deleteImages } from '../../messaging/localImages';
import { enqueueDraft } from '../../messaging/outbox/store';
import { parseRecipient } from '../../messaging/recipient';
import { useServices } from '../../services/useServices';

export function NewTextScreen() {
  const navigation = useNavigation();
  const { files } = useServices();
  const [query, setQuery] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const recipient = parseRecipient(query, useBusinessCountry());
  const { allowLeaving } = useDiscardGuard(hasContent(useDraft(NEW_TEXT_DRAFT_KEY)));

  // A draft that is still here when the screen closes was discarded by the owner.
  useEffect(() => () => void deleteImages(files, takeDraft(NEW_TEXT_DRAFT_KEY).images), [files]);

  function openConversation(remoteNumber: string) {
    appendToDraft(remoteNumber, takeDraft(NEW_TEXT_DRAFT_KEY));
    allowLeaving();
    navigation.dispatch(StackActions.replace('Conversation', { remoteNumber, isComposing: true }));
  }

  function sendDraft(remoteNumber: string) {
    enqueueDraft(remoteNumber, NEW_TEXT_DRAFT_KEY);
    openConversation(remoteNumber);
  }

  function submitRecipient(onValid: (remoteNumber: string) => void) {
    if (recipient.isValid) {
      onValid(recipient.e164);
    } else {
      setIsSubmitted(true);
      playHaptic('error');
    }
  }

  function changeQuery(text: string) {
    setQuery(text);
    setIsSubmitted(false);
  }

  const invalidRecipient = isSubmitted && !recipient.isValid ? recipient : undefined;
  return (
    <Screen header={<NavBar title="New text" leading="cancel" />}>
      <RecipientFields
        value={query}
        onChangeText={changeQuery}
        onSubmit={() => submitRecipient(openConversation)}
        error={invalidRecipient?.error}
        hint={invalidRecipient?.hint}
      />
      <RecipientSuggestions
        query={query}
        typedNumber={recipient.isValid ? recipient.e164 : undefined}
        onSelect={openConversation}
      />
      <Composer draftKey={NEW_TEXT_DRAFT_KEY} onSend={() => submitRecipient(sendDraft)} />
    </Screen>
  );
}
