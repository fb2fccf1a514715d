import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Row, type RowProps } from '@/components/ui/Row';
import { MENU_SECTIONS, type MenuSectionId } from '@/constants/menuSections';
import { isOverdue } from '@/domain/trackers/trackerDates';
import { useToday } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';

/** A narrower window, in unscaled points, has no room for the badge beside the title. */
const MIN_BADGE_WINDOW_WIDTH = 310;

function TrackersRow(rowProps: RowProps): ReactElement {
  const today = useToday();
  const trackers = usePlannerData((plannerData) => plannerData.trackers);
  const { width, fontScale } = useWindowDimensions();
  const overdueCount = trackers.count((tracker) => isOverdue(tracker, today));
  if (overdueCount === 0) return <Row {...rowProps} />;

  const status = `${overdueCount} overdue`;
  if (width / fontScale < MIN_BADGE_WINDOW_WIDTH) return <Row {...rowProps} subtitle={status} />;
  return (
    <Row
      {...rowProps}
      label={`${rowProps.title}, ${status}`}
      trailing={<Badge label={status} tone="danger" />}
    />
  );
}

function TodosRow(rowProps: RowProps): ReactElement {
  const todos = usePlannerData((plannerData) => plannerData.todos);
  const openCount = todos.count((todo) => !todo.done);
  if (openCount === 0) return <Row {...rowProps} />;
  return (
    <Row {...rowProps} label={`${rowProps.title}, ${openCount} open`} value={`${openCount}`} />
  );
}

interface MenuRowProps {
  sectionId: MenuSectionId;
  onPress: () => void;
}

export function MenuRow({ sectionId, onPress }: MenuRowProps): ReactElement {
  const { label, icon, color } = MENU_SECTIONS[sectionId];
  const rowProps: RowProps = {
    role: 'link',
    title: label,
    leading: <IconTile icon={icon} color={color} />,
    trailing: null,
    onPress,
  };
  if (sectionId === 'trackers') return <TrackersRow {...rowProps} />;
  if (sectionId === 'todos') return <TodosRow {...rowProps} />;
  return <Row {...rowProps} />;
}
