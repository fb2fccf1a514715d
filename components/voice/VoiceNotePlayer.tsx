import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { EVENT_COLORS } from '@/constants/palette';
import { useMediaUrl } from '@/hooks/useMediaUrl';

import { formatAudioTime } from './audioTime';
import { useVoicePlayback } from './useVoicePlayback';

interface VoiceNotePlayerProps {
  mediaUri: string;
  durationSec: number;
  /** A control at the trailing edge. */
  trailing?: ReactNode;
}

/** A row of a `CardGroup`: play button, progress and length. */
export function VoiceNotePlayer({
  mediaUri,
  durationSec,
  trailing,
}: VoiceNotePlayerProps): ReactElement {
  const fileUrl = useMediaUrl(mediaUri);
  const { state, positionSec, startPlayback, pausePlayback } = useVoicePlayback();
  const isPlaying = state === 'playing';

  function togglePlayback(): void {
    if (isPlaying) pausePlayback();
    else if (fileUrl) startPlayback(fileUrl);
  }

  if (fileUrl === null) {
    return (
      <Row
        title="Voice note missing"
        subtitle="The recording is no longer on this device."
        leading={<IconTile icon="mic-off" color={EVENT_COLORS.slate} />}
        trailing={trailing}
      />
    );
  }

  return (
    <View className="flex-row items-center gap-2.5 py-2.5">
      <IconButton
        label={isPlaying ? 'Pause voice note' : 'Play voice note'}
        icon={isPlaying ? 'pause' : 'play-arrow'}
        variant="primary"
        isRound
        className="-ml-0.75"
        onPress={togglePlayback}
      />
      <View className="flex-1">
        {state === 'failed' ? (
          <FieldError message="Couldn't play this voice note" />
        ) : (
          <ProgressBar label="Voice note progress" fraction={positionSec / (durationSec || 1)} />
        )}
      </View>
      <AppText variant="metadata" tone="foregroundMuted" style={{ fontVariant: ['tabular-nums'] }}>
        {formatAudioTime(isPlaying || positionSec > 0 ? positionSec : durationSec)}
      </AppText>
      {trailing}
    </View>
  );
}
