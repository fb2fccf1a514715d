import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountdownRow } from '@/components/markers/CountdownRow';
import type { ActionItem } from '@/components/ui/ActionTile';
import type { BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SwipeCard } from '@/components/ui/SwipeCard';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { getCycleFraction, getDueDate } from '@/domain/trackers/trackerDates';
import { isDoneToday } from '@/domain/trackers/trackerHistory';
import { formatDayInterval, formatTrackerDueDate } from '@/domain/trackers/trackerText';
import { useToday } from '@/hooks/useClock';
import { useSheet } from '@/hooks/useSheet';
import type { Tracker } from '@/types/tracker.types';
import { getDayDifference } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

import { TrackerHistorySheet } from './TrackerHistorySheet';
import { useTrackerActions } from './useTrackerActions';

function getDueBadge(remainingDays: number): BadgeProps {
  if (remainingDays < 0)
    return { label: `${formatCount(-remainingDays, 'day')} overdue`, tone: 'danger' };
  if (remainingDays === 0) return { label: 'Due today', tone: 'warning' };
  return {
    label: remainingDays === 1 ? 'Due tomorrow' : `In ${remainingDays} days`,
    tone: 'action',
  };
}

interface TrackerCardProps {
  tracker: Tracker;
}

export function TrackerCard({ tracker }: TrackerCardProps): ReactElement {
  const { id, name, color, intervalDays } = tracker;
  const navigation = useNavigation();
  const { openSheet, closeSheet } = useSheet();
  const { completeToday, completeEarlier, deleteTracker } = useTrackerActions();
  const today = useToday();
  const isDone = isDoneToday(tracker, today);
  const doneLabel = isDone ? 'Done' : 'Done today';
  const actions: ActionItem[] = [
    { label: 'Done earlier', icon: 'event-available', onPress: () => completeEarlier(tracker) },
    {
      label: 'Delete',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => deleteTracker(tracker),
    },
  ];

  return (
    <SwipeCard recordId={id} title={name} actions={actions}>
      {(triggerProps) => (
        <>
          <CountdownRow
            {...triggerProps}
            leading={<IconTile icon={MENU_SECTIONS.trackers.icon} color={color} />}
            title={name}
            subtitle={`${formatDayInterval(intervalDays)} · due ${formatTrackerDueDate(tracker, today)}`}
            badge={getDueBadge(getDayDifference(today, getDueDate(tracker)))}
            onPress={() =>
              closeSheet(() => navigation.navigate('TrackerEditor', { trackerId: id }))
            }
          />
          <View className="-mt-1 flex-row flex-wrap items-center justify-end gap-2 pb-3">
            <View className="min-w-14 flex-1 pr-1">
              <ProgressBar
                label={`${name} cycle`}
                fraction={getCycleFraction(tracker, today)}
                color={color}
              />
            </View>
            <IconButton
              label={`History, ${name}`}
              icon="history"
              variant="outline"
              isRound
              onPress={() => openSheet(<TrackerHistorySheet trackerId={id} />)}
            />
            <Button
              label={doneLabel}
              accessibilityLabel={`${doneLabel}, ${name}`}
              icon={isDone ? 'check-circle' : 'check'}
              variant={isDone ? 'tinted' : 'outline'}
              size="pill"
              className="min-w-31"
              onPress={() => completeToday(tracker)}
            />
          </View>
        </>
      )}
    </SwipeCard>
  );
}
