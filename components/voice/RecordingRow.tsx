import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_VOICE_NOTE_SEC } from '@/constants/limits';
import type { Recording } from '@/types/mediaServices.types';

import { formatAudioTime } from './audioTime';

const POLL_INTERVAL_MS = 125;
const INITIAL_LEVELS: readonly number[] = new Array(24).fill(0);
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;

interface RecordingRowProps {
  recording: Recording;
  onStop: () => void;
}

/** A row of a `CardGroup`: stop button, recent input levels and elapsed time. */
export function RecordingRow({ recording, onStop }: RecordingRowProps): ReactElement {
  const [elapsedSec, setElapsedSec] = useState(0);
  const [levels, setLevels] = useState(INITIAL_LEVELS);

  useEffect(() => {
    const timer = setInterval(() => {
      const progress = recording.getProgress();
      setElapsedSec(progress.elapsedSec);
      setLevels((previousLevels) => [...previousLevels.slice(1), progress.level]);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recording]);

  return (
    <View className="flex-row items-center gap-2.5 py-2.5">
      <IconButton
        label="Stop recording"
        icon="stop"
        variant="danger"
        isRound
        className="-ml-0.75"
        onPress={onStop}
      />
      <View aria-hidden className="flex-1 flex-row items-center justify-between overflow-hidden">
        {levels.map((level, index) => (
          <View
            key={index}
            className="w-0.75 rounded-full bg-danger"
            style={{ height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }}
          />
        ))}
      </View>
      <AppText
        variant="overline"
        tone="foregroundSecondary"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {`${formatAudioTime(elapsedSec)} / ${formatAudioTime(MAX_VOICE_NOTE_SEC)}`}
      </AppText>
    </View>
  );
}
