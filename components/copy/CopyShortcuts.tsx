import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimeOffSheet } from '@/components/timeOff/TimeOffSheet';
import type { ActionItem } from '@/components/ui/ActionTile';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ON_GRADIENT_COLOR } from '@/constants/palette';
import { getPeriod } from '@/domain/calendar/period';
import { useCalendarState, useVisiblePeriod } from '@/hooks/useCalendar';
import { useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import { countRangeDays } from '@/utils/localDate';

import { RangeCopySheet } from './RangeCopySheet';
import { TemplateSourceSheet } from './TemplateSourceSheet';

const COPY_LABELS_BY_DAY_COUNT: Record<number, string> = {
  1: 'Copy this day',
  7: 'Copy this week',
};

/** What copy mode offers until a source is picked. */
export function CopyShortcuts(): ReactElement {
  const { openSheet } = useSheet();
  const period = useVisiblePeriod();
  const focusedDate = useCalendarState((state) => state.focusedDate);
  const hasDayColumns = useCalendarState(({ view }) => view === 'day' || view === 'week');
  const weekStart = useSetting('weekStart');
  const range = hasDayColumns ? period : getPeriod('week', focusedDate, { weekDays: 7, weekStart });
  const copyLabel = COPY_LABELS_BY_DAY_COUNT[countRangeDays(period)] ?? 'Copy days';

  const shortcuts: ActionItem[] = [
    {
      label: 'Use a template',
      icon: 'dashboard-customize',
      onPress: () => openSheet(<TemplateSourceSheet clientId={null} />),
    },
    {
      label: copyLabel,
      icon: 'date-range',
      onPress: () => openSheet(<RangeCopySheet {...range} />),
    },
    {
      label: 'Time off',
      icon: 'beach-access',
      onPress: () => openSheet(<TimeOffSheet {...range} />),
    },
  ];

  return (
    <View className="flex-row gap-1.5">
      {shortcuts.map(({ label, icon, onPress }) => (
        <Touchable
          key={icon}
          label={label}
          onPress={onPress}
          className="min-h-13 shrink grow items-center justify-center gap-0.5 rounded-tile bg-white/15 p-1"
        >
          <Icon name={icon} color={ON_GRADIENT_COLOR} />
          <AppText
            variant="tag"
            color={ON_GRADIENT_COLOR}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
