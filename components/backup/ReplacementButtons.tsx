import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

import { SOURCE_TEXT } from './replacementText';
import type { ReplacementFlow } from './useReplacementFlow';

interface ReplacementButtonsProps {
  flow: ReplacementFlow;
}

export function ReplacementButtons({ flow }: ReplacementButtonsProps): ReactElement | null {
  const { step, confirmReplacement, cancelReplacement } = flow;
  if (step.name !== 'reading' && step.name !== 'reviewing') return null;
  return (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button label="Cancel" variant="neutral" className="grow" onPress={cancelReplacement} />
      {step.name === 'reviewing' && (
        <Button
          label={SOURCE_TEXT[step.replacement.source].actionLabel}
          className="max-w-full grow"
          onPress={() => confirmReplacement(step.replacement)}
        />
      )}
    </View>
  );
}
