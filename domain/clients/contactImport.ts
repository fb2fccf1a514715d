import uniqBy from 'lodash/uniqBy';

import { MAX_TEXT_LENGTH } from '@/constants/limits';
import { type Birthday, birthdaySchema } from '@/types/birthday.types';
import type { Client } from '@/types/client.types';
import type { ContactBirthday, DeviceContact } from '@/types/mediaServices.types';
import type { ChangeSet, RecordMap } from '@/types/planner.types';
import { normalizeSearchText, truncateText } from '@/utils/text';

import { removePhoneFormatting } from './phoneNumber';

function isSameName(firstName: string, secondName: string): boolean {
  return normalizeSearchText(firstName) === normalizeSearchText(secondName);
}

/** Also compares name and phone, for a client who was typed in or imported on another device. */
export function findContactClient(
  clients: RecordMap<Client>,
  contact: DeviceContact,
): Client | undefined {
  const contactNumbers = contact.phones.map(removePhoneFormatting);
  return (
    clients.find(({ deviceContactId }) => deviceContactId === contact.id) ??
    clients.find(
      ({ name, phone }) =>
        phone !== null &&
        contactNumbers.includes(removePhoneFormatting(phone)) &&
        isSameName(name, contact.name),
    )
  );
}

/** An address book repeats a number for each account that the contact is linked to. */
export function listDistinctPhones(contact: DeviceContact): string[] {
  return uniqBy(contact.phones, removePhoneFormatting);
}

/** A value that the contact lacks leaves the client's value unchanged. */
export function mergeContactFields(
  client: Client,
  fields: Pick<Client, 'deviceContactId' | 'name' | 'phone' | 'photoUri'>,
): Client {
  return {
    ...client,
    deviceContactId: fields.deviceContactId,
    name: truncateText(fields.name, MAX_TEXT_LENGTH.name) || client.name,
    phone: fields.phone ?? client.phone,
    photoUri: fields.photoUri ?? client.photoUri,
  };
}

/** Returns the contact's birthday, unless it is invalid or the birthday list already has it. */
export function findNewBirthday(
  birthdays: RecordMap<Birthday>,
  { name, birthday }: DeviceContact,
  clientId: string,
): ContactBirthday | null {
  if (!birthday) return null;
  const isValidDate = birthdaySchema.safeParse({
    ...birthday,
    id: 'draft',
    name: 'Draft',
    clientId,
  }).success;
  const isListed = birthdays.some(
    (listed) =>
      listed.clientId === clientId ||
      (listed.day === birthday.day &&
        listed.month === birthday.month &&
        isSameName(listed.name, name)),
  );
  return isValidDate && !isListed ? birthday : null;
}

/** Stores `client` and, in the same commit, the birthday that came with an imported contact. */
export function saveClient(
  client: Client,
  birthday: ContactBirthday | null,
  createId: () => string,
): ChangeSet {
  const birthdays = birthday
    ? [{ ...birthday, id: createId(), name: client.name, clientId: client.id }]
    : [];
  return { clients: { put: [client] }, birthdays: { put: birthdays } };
}
