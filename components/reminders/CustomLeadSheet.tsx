import { type ReactElement, useState } from 'react';

import { IntegerField } from '@/components/forms/IntegerField';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MINUTES_PER_WEEK } from '@/domain/reminders/reminderLead';
import { useSheet } from '@/hooks/useSheet';
import { sharedFieldsSchema } from '@/types/event.types';
import { MINUTES_PER_DAY } from '@/utils/localTime';

/** Each `value` is the length of the unit in minutes. */
const UNITS = [
  { label: 'Minutes', value: 1 },
  { label: 'Hours', value: 60 },
  { label: 'Days', value: MINUTES_PER_DAY },
  { label: 'Weeks', value: MINUTES_PER_WEEK },
];

interface CustomLeadSheetProps {
  initialLeadMin: number | null;
  isAllDay: boolean;
  onSelect: (reminderLeadMin: number) => void;
}

export function CustomLeadSheet({
  initialLeadMin,
  isAllDay,
  onSelect,
}: CustomLeadSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const smallestUnitMin = isAllDay ? MINUTES_PER_DAY : 1;
  const units = UNITS.filter(({ value }) => value >= smallestUnitMin);
  const initialUnit = units.findLast(({ value }) => initialLeadMin && initialLeadMin % value === 0);
  const [unitMin, setUnitMin] = useState(initialUnit?.value ?? smallestUnitMin);
  const [unitCount, setUnitCount] = useState(initialLeadMin ? initialLeadMin / unitMin : null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const leadMin = (unitCount ?? NaN) * unitMin;
  const errorMessage = Number.isNaN(leadMin)
    ? 'Enter a whole number'
    : sharedFieldsSchema.shape.reminderLeadMin.safeParse(leadMin).error?.issues[0]?.message;

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (!errorMessage) closeSheet(() => onSelect(leadMin));
  }

  return (
    <Sheet title="Custom reminder">
      <IntegerField
        label="How long before"
        autoFocus
        value={unitCount}
        onChange={setUnitCount}
        onSubmitEditing={handleSubmit}
        errorMessage={isSubmitted ? errorMessage : null}
      />
      <SegmentedControl label="Unit" options={units} value={unitMin} onChange={setUnitMin} />
      <Button label="Set reminder" onPress={handleSubmit} />
    </Sheet>
  );
}
