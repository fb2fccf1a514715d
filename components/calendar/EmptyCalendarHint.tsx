import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { EVENT_COLORS, FLOATING_SHADOW } from '@/constants/palette';
import { useCalendarMode, useCalendarState } from '@/hooks/useCalendar';
import { usePlannerData } from '@/hooks/usePlanner';

/** Floats over an empty time grid, and lets taps through to it. */
export function EmptyCalendarHint(): ReactElement | null {
  const isEmpty = usePlannerData(
    ({ events, weeklyRules }) => events.isEmpty() && weeklyRules.isEmpty(),
  );
  const hasSlots = useCalendarState(({ view }) => view === 'day' || view === 'week');
  const isBrowsing = useCalendarMode((mode) => mode.type === 'browse');
  if (!isEmpty || !hasSlots || !isBrowsing) return null;

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center pr-4 pl-12">
      <View
        className="items-center gap-1 rounded-sheet border border-border bg-surface-raised p-5"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <IconTile icon="touch-app" color={EVENT_COLORS.blue} size={52} />
        <AppText variant="button" className="mt-1.5 text-center">
          Tap a slot to add an event
        </AppText>
        <AppText variant="metadata" tone="foregroundMuted" className="text-center">
          Pick a template and it’s planned.
        </AppText>
      </View>
    </View>
  );
}
