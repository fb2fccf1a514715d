import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import { formatMonth, shiftMonth } from '@/domain/statements/months';
import type { LocalMonth } from '@/types/date.types';
import { getLocalMonth } from '@/utils/localDate';

const MIN_MONTH = getLocalMonth(MIN_DATE);
const MAX_MONTH = getLocalMonth(MAX_DATE);

interface MonthStepperProps {
  month: LocalMonth;
  maxMonth?: LocalMonth;
  onChange: (month: LocalMonth) => void;
}

export function MonthStepper({
  month,
  maxMonth = MAX_MONTH,
  onChange,
}: MonthStepperProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton
        label="Previous month"
        icon="chevron-left"
        variant="muted"
        disabled={month <= MIN_MONTH}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <AppText variant="rowTitle" aria-live="polite" className="flex-1 text-center">
        {formatMonth(month)}
      </AppText>
      <IconButton
        label="Next month"
        icon="chevron-right"
        variant="muted"
        disabled={month >= maxMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}
