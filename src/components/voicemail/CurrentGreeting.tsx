import moment from 'moment';

import { useMediaSource } from '../../auth/useMediaSource';
import { formatDuration } from '../../lib/time';
import { GREETING_KIND_NAMES, type Greeting } from '../../voicemail/useGreeting';
import { SettingsGroup, SettingsRow, Tag } from '../ui';
import { PlayTile } from './PlayTile';
import { useAudioClip } from './useAudioClip';

function describeGreeting({ kind, updatedAt, durationSec }: Greeting): string {
  const date = updatedAt ? moment(updatedAt).format(' MMM D') : '';
  return `${GREETING_KIND_NAMES[kind]}${date} · ${formatDuration(durationSec)}`;
}

interface CurrentGreetingProps {
  greeting: Greeting;
  /** Playback would end a recording, so it is disabled meanwhile. */
  isRecording: boolean;
}

/** Plays what callers hear now. */
export function CurrentGreeting({ greeting, isRecording }: CurrentGreetingProps) {
  const source = useMediaSource()(greeting.audioUrl);
  const { isPlaying, togglePlayback } = useAudioClip(source.cacheKey);

  return (
    <SettingsGroup>
      <SettingsRow
        leading={
          <PlayTile
            name="current greeting"
            isPlaying={isPlaying}
            isDisabled={isRecording}
            onPress={() => togglePlayback(source)}
          />
        }
        title="Current greeting"
        subtitle={describeGreeting(greeting)}
        trailing={<Tag tone="success" label="In use" />}
      />
    </SettingsGroup>
  );
}
