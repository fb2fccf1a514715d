import { StackActions, useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';

import { useDialogs } from '@/components/sheets/useDialogs';
import {
  findContactClient,
  findNewBirthday,
  listDistinctPhones,
  mergeContactFields,
} from '@/domain/clients/contactImport';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { Client } from '@/types/client.types';
import type { ContactBirthday, DeviceContact } from '@/types/mediaServices.types';

/**
 * Returns a function that opens the contact picker and fills the surrounding client form.
 * `onImport` then receives the birthday to offer, if any.
 */
export function useContactImport(
  onImport: (birthday: ContactBirthday | null) => void,
): () => Promise<void> {
  const navigation = useNavigation();
  const { contactPicker, mediaFiles } = useServices();
  const { getPlannerData } = usePlannerActions();
  const { chooseOption, confirmAction } = useDialogs();
  const { getValues, reset } = useFormContext<Client>();

  async function offerExistingClient({ id, name }: Client): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Already a client',
      message: `This contact is in your clients as ${name}.`,
      confirmLabel: 'Open client',
      confirmVariant: 'primary',
    });
    if (isConfirmed) navigation.dispatch(StackActions.replace('ClientDetail', { clientId: id }));
  }

  async function choosePhone(contact: DeviceContact): Promise<string | undefined> {
    const phones = listDistinctPhones(contact);
    if (phones.length <= 1) return phones[0];
    return chooseOption({
      title: 'Which number?',
      subtitle: contact.name,
      options: phones.map((phone) => ({ label: phone, icon: 'call', value: phone })),
    });
  }

  return async () => {
    const contact = await contactPicker.pickContact();
    if (!contact) return;
    const clientId = getValues('id');
    const { clients, birthdays } = getPlannerData();
    const existingClient = findContactClient(clients, contact);
    if (existingClient && existingClient.id !== clientId)
      return offerExistingClient(existingClient);

    const fields = {
      deviceContactId: contact.id,
      name: contact.name,
      phone: (await choosePhone(contact)) ?? null,
      photoUri: contact.photoBytes && (await mediaFiles.writeFile(contact.photoBytes, 'jpg')),
    };
    reset(mergeContactFields(getValues(), fields), { keepDefaultValues: true });
    onImport(findNewBirthday(birthdays, contact, clientId));
  };
}
