import type { ActionItem } from '@/components/ui/ActionTile';
import type { CalendarEvent } from '@/types/event.types';

import { useIcsSharing } from './useIcsSharing';

export function useShareEventAction(event: CalendarEvent): ActionItem {
  const { shareEvent } = useIcsSharing();
  return { label: 'Share as calendar file', icon: 'ios-share', onPress: () => shareEvent(event) };
}
