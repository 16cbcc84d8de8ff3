import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '../../account/useAccount';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { PendingScreen } from '../../components/system/PendingScreen';
import { RequestError } from '../../components/system/RequestError';
import {
  Button,
  Card,
  NavBar,
  ScrollScreen,
  Section,
  SegmentedControl,
  showErrorToast,
  showToast,
  Text,
  useDiscardGuard,
  type Segment,
} from '../../components/ui';
import { CurrentGreeting } from '../../components/voicemail/CurrentGreeting';
import { GreetingRecorderCard } from '../../components/voicemail/GreetingRecorderCard';
import { GreetingTextCard } from '../../components/voicemail/GreetingTextCard';
import { ResetGreetingAction } from '../../components/voicemail/ResetGreetingAction';
import { pausePlayback } from '../../voicemail/playback';
import {
  isGreetingTextTooLong,
  useGreeting,
  useSaveGreeting,
  type Greeting,
  type GreetingDraft,
} from '../../voicemail/useGreeting';
import { useGreetingRecorder } from '../../voicemail/useGreetingRecorder';

type Mode = 'recorded' | 'typed';

const TITLE = 'Voicemail greeting';

const MODES: Segment<Mode>[] = [
  { value: 'recorded', label: 'Record', icon: 'mic-outline', selectedIcon: 'mic' },
  { value: 'typed', label: 'Text', icon: 'text-outline', selectedIcon: 'text' },
];

export function GreetingScreen() {
  const { data: greeting, error, refetch } = useGreeting();
  return greeting ? (
    <GreetingEditor greeting={greeting} />
  ) : (
    <PendingScreen
      title={TITLE}
      errorTitle="Couldn’t load your greeting"
      error={error}
      onRetry={refetch}
    />
  );
}

function useSuggestedText(): string {
  const name = useAccount().business?.displayName ?? 'us';
  return `You’ve reached ${name}. Leave your name, your number and what you need, and I’ll call you right back.`;
}

function showRecordingError() {
  showErrorToast('Couldn’t record', { message: 'Another app may be using the microphone.' });
}

function GreetingEditor({ greeting }: { greeting: Greeting }) {
  const suggestedText = useSuggestedText();
  const recorder = useGreetingRecorder(showRecordingError);
  const saveGreeting = useSaveGreeting();
  const [mode, setMode] = useState<Mode>(
    greeting.kind === 'typed' && greeting.isTextAvailable ? 'typed' : 'recorded',
  );
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? greeting.text ?? suggestedText;
  const draft = getDraft();
  useDiscardGuard(recorder.status !== 'idle' || editedText !== null);

  function getDraft(): GreetingDraft | null {
    if (mode === 'recorded') {
      return recorder.uri ? { kind: 'recorded', uri: recorder.uri } : null;
    }
    const canSave = text.trim() !== '' && text !== greeting.text && !isGreetingTextTooLong(text);
    return canSave ? { kind: 'typed', text } : null;
  }

  function handleModeChange(newMode: Mode) {
    recorder.stopRecording();
    pausePlayback();
    saveGreeting.reset();
    setMode(newMode);
  }

  function handleSaved() {
    recorder.discardRecording();
    setEditedText(null);
    Keyboard.dismiss();
    showToast('Greeting saved');
  }

  const header = (
    <NavBar title={TITLE} trailing={greeting.kind !== 'default' && <ResetGreetingAction />} />
  );
  const footer = (
    <>
      {draft && <RequestError error={saveGreeting.error} />}
      <Button
        label="Save greeting"
        isLoading={saveGreeting.isPending}
        isDisabled={!draft}
        onPress={() => draft && saveGreeting.mutate(draft, { onSuccess: handleSaved })}
      />
    </>
  );

  return (
    <ScrollScreen background="grouped" header={header} footer={footer}>
      <ConnectionBanner offlineMessage="Reconnect to save a new greeting." />
      {greeting.isTextAvailable && (
        <SegmentedControl
          label="Kind of greeting"
          options={MODES}
          value={mode}
          onChange={handleModeChange}
        />
      )}
      {mode === 'typed' ? (
        <GreetingTextCard text={text} onChangeText={setEditedText} />
      ) : (
        <>
          <GreetingRecorderCard recorder={recorder} />
          <Section title="You could say">
            <Card>
              <Text color="textSecondary">“{suggestedText}”</Text>
            </Card>
          </Section>
        </>
      )}
      <CurrentGreeting greeting={greeting} isRecording={recorder.status === 'recording'} />
    </ScrollScreen>
  );
}
