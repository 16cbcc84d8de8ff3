import { formatDuration, formatDurationWithUnits } from '../../lib/time';
import type { VoicemailSummary } from '../../voicemail/voicemailCache';
import { PlayTile } from './PlayTile';
import { useVoicemailAudio } from './useVoicemailAudio';

interface VoicemailPlayTileProps {
  voicemail: VoicemailSummary;
  /** `small` omits the remaining time. */
  size?: 'regular' | 'small';
  /** Added to the accessible name. */
  callerName?: string;
}

/** Plays a voicemail in place. An unread one is highlighted. */
export function VoicemailPlayTile({
  voicemail,
  size = 'regular',
  callerName,
}: VoicemailPlayTileProps) {
  const { isPlaying, positionSec, togglePlayback } = useVoicemailAudio(voicemail);
  const { durationSec } = voicemail;
  return (
    <PlayTile
      name={`${callerName ? `voicemail from ${callerName}` : 'voicemail'}, ${formatDurationWithUnits(durationSec)}`}
      time={size === 'regular' ? formatDuration(Math.ceil(durationSec - positionSec)) : undefined}
      isPlaying={isPlaying}
      isHighlighted={!voicemail.read}
      onPress={togglePlayback}
    />
  );
}
