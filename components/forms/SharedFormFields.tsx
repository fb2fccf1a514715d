import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { ClientsField } from '@/components/clients/ClientsField';
import { LocationField } from '@/components/locations/LocationField';
import { ReminderField } from '@/components/reminders/ReminderField';
import { CardGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { findRecord } from '@/domain/planner/plannerData';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { SharedFields } from '@/types/event.types';

import { ColorPicker } from './ColorPicker';
import { DurationField } from './DurationField';
import { FormTextField } from './FormTextField';

interface SharedFormFieldsProps {
  isAllDay: boolean;
  groupTitle: string;
  /** A row before the clients, location and reminder rows. */
  firstRow?: ReactNode;
  /** Sections before the comment. */
  children?: ReactNode;
}

/** The fields of `SharedFields`, for the template, event and weekly rule editors. */
export function SharedFormFields({
  isAllDay,
  groupTitle,
  firstRow,
  children,
}: SharedFormFieldsProps): ReactElement {
  const { control } = useFormContext<SharedFields>();
  const { getPlannerData } = usePlannerActions();
  const { field: color } = useController({ control, name: 'color' });
  const { field: clientIds } = useController({ control, name: 'clientIds' });
  const { field: locationId } = useController({ control, name: 'locationId' });
  const { field: reminderLeadMin } = useController({ control, name: 'reminderLeadMin' });

  /** The first client's default location fills an empty location. */
  function setClientIds(nextClientIds: string[]): void {
    clientIds.onChange(nextClientIds);
    if (locationId.value === null)
      locationId.onChange(
        findRecord(getPlannerData().clients, nextClientIds[0])?.locationId ?? null,
      );
  }

  return (
    <>
      <DurationField isAllDay={isAllDay} />
      <Section title="Color">
        <ColorPicker value={color.value} onChange={color.onChange} />
      </Section>
      <Section title={groupTitle}>
        <CardGroup>
          {firstRow}
          <ClientsField value={clientIds.value} onChange={setClientIds} />
          <LocationField value={locationId.value} onChange={locationId.onChange} />
          <ReminderField
            value={reminderLeadMin.value}
            isAllDay={isAllDay}
            onChange={reminderLeadMin.onChange}
          />
        </CardGroup>
      </Section>
      {children}
      <FormTextField
        control={control}
        name="comment"
        label="Comment"
        placeholder="Add a comment"
        multiline
      />
    </>
  );
}
