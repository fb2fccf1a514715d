import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { type BirthdayOffer, BirthdayOfferRow } from '@/components/clients/BirthdayOfferRow';
import { ClientPhotoField } from '@/components/clients/ClientPhotoField';
import { ContactImportButton } from '@/components/clients/ContactImportButton';
import { useClientDeletion } from '@/components/clients/useClientDeletion';
import { FormTextField } from '@/components/forms/FormTextField';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { LocationField } from '@/components/locations/LocationField';
import { AppText } from '@/components/ui/AppText';
import { CardGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { createClient } from '@/domain/clients/clientFactory';
import { saveClient } from '@/domain/clients/contactImport';
import { findRecord } from '@/domain/planner/plannerData';
import { useServices } from '@/hooks/useAppContext';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { usePlannerActions } from '@/hooks/usePlanner';
import { type Client, clientSchema } from '@/types/client.types';
import type { RootScreenProps } from '@/types/navigation.types';

export function ClientEditorScreen({ route }: RootScreenProps<'ClientEditor'>): ReactElement {
  const { createId } = useServices();
  const { commitChanges } = usePlannerActions();
  const deleteClient = useClientDeletion();
  const client = useInitialPlannerData(({ clients }) => findRecord(clients, route.params.clientId));
  const form = useRecordForm(clientSchema, () => client ?? createClient(createId()));
  const { field: locationId } = useController({ control: form.control, name: 'locationId' });
  const [birthdayOffer, setBirthdayOffer] = useState<BirthdayOffer | null>(null);

  function handleSave(values: Client): Promise<boolean> {
    const birthday = birthdayOffer?.isAccepted ? birthdayOffer.birthday : null;
    return commitChanges(
      saveClient(values, birthday, createId),
      `${values.name} ${client ? 'saved' : 'added'}`,
    );
  }

  return (
    <EditorScreen
      title={client ? 'Edit client' : 'New client'}
      form={form}
      saveLabel="Save client"
      onSave={handleSave}
      deleteAction={client && { label: 'Delete client', onPress: () => deleteClient(client) }}
    >
      <ClientPhotoField />
      <ContactImportButton
        onImport={(birthday) => setBirthdayOffer(birthday && { birthday, isAccepted: true })}
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Full name"
        autoFocus={!client}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone"
        placeholder="Add a number"
        inputMode="tel"
      />
      {birthdayOffer && (
        <CardGroup>
          <BirthdayOfferRow offer={birthdayOffer} onChange={setBirthdayOffer} />
        </CardGroup>
      )}
      <Section title="Default location">
        <CardGroup>
          <LocationField value={locationId.value} onChange={locationId.onChange} />
        </CardGroup>
        <AppText variant="metadata" tone="foregroundMuted">
          Filled in when you plan an event with this client.
        </AppText>
      </Section>
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Add a note"
        multiline
      />
    </EditorScreen>
  );
}
