import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { BirthDateFields } from '@/components/birthdays/BirthDateFields';
import { useBirthdayDeletion } from '@/components/birthdays/useBirthdayDeletion';
import { ClientsField } from '@/components/clients/ClientsField';
import { FormTextField } from '@/components/forms/FormTextField';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { CardGroup } from '@/components/ui/Card';
import { findRecord } from '@/domain/planner/plannerData';
import { useServices } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClock';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { usePlannerActions } from '@/hooks/usePlanner';
import { createBirthdayFormSchema } from '@/types/birthday.types';
import type { RootScreenProps } from '@/types/navigation.types';
import { getDayOfMonth, getMonthNumber, getYear } from '@/utils/localDate';

export function BirthdayEditorScreen({ route }: RootScreenProps<'BirthdayEditor'>): ReactElement {
  const { createId } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const deleteBirthday = useBirthdayDeletion();
  const today = useToday();
  const birthday = useInitialPlannerData(({ birthdays }) =>
    findRecord(birthdays, route.params.birthdayId),
  );
  const form = useRecordForm(
    createBirthdayFormSchema(getYear(today)),
    () =>
      birthday ?? {
        id: createId(),
        name: '',
        day: getDayOfMonth(today),
        month: getMonthNumber(today),
        year: null,
        clientId: null,
      },
  );
  const { field: clientId } = useController({ control: form.control, name: 'clientId' });

  /** The client's name fills an empty name. */
  function linkClient([nextClientId]: string[]): void {
    const client = findRecord(getPlannerData().clients, nextClientId);
    clientId.onChange(client?.id ?? null);
    if (client && form.getValues('name').trim() === '')
      form.setValue('name', client.name, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <EditorScreen
      title={birthday ? 'Edit birthday' : 'New birthday'}
      form={form}
      saveLabel="Save birthday"
      onSave={(values) =>
        commitChanges({ birthdays: { put: [values] } }, `${values.name}'s birthday saved`)
      }
      deleteAction={
        birthday && { label: 'Delete birthday', onPress: () => deleteBirthday(birthday) }
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        isLabelHidden
        placeholder="Name"
        autoCapitalize="words"
        autoFocus={!birthday}
      />
      <BirthDateFields />
      <CardGroup>
        <ClientsField
          isSingleChoice
          value={clientId.value ? [clientId.value] : []}
          onChange={linkClient}
        />
      </CardGroup>
    </EditorScreen>
  );
}
