import { useMediaSource } from '../../auth/useMediaSource';
import { formatCount } from '../../lib/formatCount';
import { pausePlayback } from '../../voicemail/playback';
import {
  estimateSpeechSeconds,
  isGreetingTextTooLong,
  MAX_GREETING_TEXT_LENGTH,
  usePreviewGreeting,
} from '../../voicemail/useGreeting';
import { showRequestError } from '../system/showRequestError';
import { Button, formatCounter, Section, TextCard } from '../ui';
import { useAudioClip } from './useAudioClip';

interface GreetingTextCardProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function GreetingTextCard({ text, onChangeText }: GreetingTextCardProps) {
  const isTooLong = isGreetingTextTooLong(text);
  const speechSeconds = estimateSpeechSeconds(text);
  const durationText = speechSeconds > 0 ? `About ${formatCount(speechSeconds, 'second')}` : '';
  return (
    <Section footer="An automated voice reads this to your callers.">
      <TextCard
        label="Greeting text"
        placeholder="What should callers hear?"
        value={text}
        onChangeText={(newText) => {
          pausePlayback();
          onChangeText(newText);
        }}
        actions={<PreviewButton text={text} isDisabled={isTooLong || speechSeconds === 0} />}
        detail={isTooLong ? formatCounter(text, MAX_GREETING_TEXT_LENGTH) : durationText}
        error={isTooLong ? 'This greeting is too long.' : undefined}
      />
    </Section>
  );
}

function PreviewButton({ text, isDisabled }: { text: string; isDisabled: boolean }) {
  const getMediaSource = useMediaSource();
  const preview = usePreviewGreeting();
  const { isPlaying, startPlayback, togglePlayback } = useAudioClip(`greeting preview: ${text}`);

  function handlePress() {
    if (preview.data && preview.variables === text) {
      togglePlayback(getMediaSource(preview.data.audioUrl));
    } else {
      preview.mutate(text, {
        onSuccess: ({ audioUrl }) => startPlayback(getMediaSource(audioUrl)),
        onError: showRequestError,
      });
    }
  }

  return (
    <Button
      variant="soft"
      size="small"
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Hear it'}
      isLoading={preview.isPending}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}
