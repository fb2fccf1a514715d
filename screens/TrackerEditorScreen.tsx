import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ColorPicker } from '@/components/forms/ColorPicker';
import { DateRow } from '@/components/forms/DateTimeRows';
import { FormTextField } from '@/components/forms/FormTextField';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { IntervalField } from '@/components/trackers/IntervalField';
import { useTrackerActions } from '@/components/trackers/useTrackerActions';
import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { findRecord } from '@/domain/planner/plannerData';
import { getDueDate } from '@/domain/trackers/trackerDates';
import { useServices } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClock';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { RootScreenProps } from '@/types/navigation.types';
import { trackerSchema } from '@/types/tracker.types';
import { formatDate } from '@/utils/dateFormat';

const DEFAULT_INTERVAL_DAYS = 7;

export function TrackerEditorScreen({ route }: RootScreenProps<'TrackerEditor'>): ReactElement {
  const { createId } = useServices();
  const { commitChanges } = usePlannerActions();
  const { deleteTracker } = useTrackerActions();
  const today = useToday();
  const tracker = useInitialPlannerData(({ trackers }) =>
    findRecord(trackers, route.params.trackerId),
  );
  const form = useRecordForm(
    trackerSchema,
    () =>
      tracker ?? {
        id: createId(),
        name: '',
        intervalDays: DEFAULT_INTERVAL_DAYS,
        lastDoneDate: today,
        color: MENU_SECTIONS.trackers.color,
        history: [],
      },
  );
  const { control } = form;
  const { field: color } = useController({ control, name: 'color' });
  const { field: lastDoneDate, fieldState: dateState } = useController({
    control,
    name: 'lastDoneDate',
  });
  const intervalDays = useWatch({ control, name: 'intervalDays' });
  const isIntervalValid = trackerSchema.shape.intervalDays.safeParse(intervalDays).success;
  const dueDate = isIntervalValid
    ? getDueDate({ lastDoneDate: lastDoneDate.value, intervalDays })
    : null;

  return (
    <EditorScreen
      title={tracker ? 'Edit tracker' : 'New tracker'}
      form={form}
      saveLabel="Save tracker"
      onSave={(values) => commitChanges({ trackers: { put: [values] } }, `${values.name} saved`)}
      deleteAction={tracker && { label: 'Delete tracker', onPress: () => deleteTracker(tracker) }}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        isLabelHidden
        placeholder="Name, such as Lenses"
        autoFocus={!tracker}
      />
      <IntervalField />
      <Section title="Schedule" errorMessage={dateState.error?.message}>
        <CardGroup>
          <DateRow
            title={tracker?.history.length ? 'Counts from' : 'Start date'}
            value={lastDoneDate.value}
            onChange={lastDoneDate.onChange}
          />
          <Row
            icon={MENU_SECTIONS.trackers.icon}
            title="Next due"
            value={dueDate ? formatDate(dueDate, 'shortWeekdayDayMonthYear') : '–'}
          />
        </CardGroup>
      </Section>
      <Section title="Color">
        <ColorPicker value={color.value} onChange={color.onChange} />
      </Section>
    </EditorScreen>
  );
}
