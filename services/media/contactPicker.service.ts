import {
  Contact,
  type ContactDate,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';
import compact from 'lodash/compact';
import { Platform } from 'react-native';

import { MIN_YEAR } from '@/constants/limits';
import { createExpoPermission } from '@/services/core/expoPermission';
import type { ContactBirthday, ContactPicker } from '@/types/mediaServices.types';

import { encodePhoto, encodeTemporaryPhoto } from './photoEncoder';

const CONTACT_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.IMAGE,
  // Android rejects the BIRTHDAY field, and lists the birthday among the labelled dates.
  Platform.OS === 'ios' ? ContactField.BIRTHDAY : ContactField.DATES,
] as const;

/** Apple's address book stores an unknown year as 1604. */
function toContactBirthday({ day, month, year }: ContactDate): ContactBirthday {
  return { day, month, year: year && year >= MIN_YEAR ? year : null };
}

/** iOS writes the photo to the cache directory; Android returns the address book's own URI. */
function encodeContactPhoto(imageUrl: string): Promise<Uint8Array> {
  return Platform.OS === 'ios' ? encodeTemporaryPhoto(imageUrl) : encodePhoto(imageUrl);
}

export const contactPicker: ContactPicker = {
  permission: createExpoPermission(getPermissionsAsync, requestPermissionsAsync),
  async pickContact() {
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const details = await contact.getDetails(CONTACT_FIELDS);
    const { fullName, company, phones, image } = details;
    const birthday =
      Platform.OS === 'ios'
        ? details.birthday
        : details.dates.find(({ label }) => label === 'birthday')?.date;
    return {
      id: contact.id,
      name: fullName || company || '',
      phones: compact(phones.map((phone) => phone.number)),
      // An unreadable photo must not prevent the import of the other fields.
      photoBytes: image ? await encodeContactPhoto(image).catch(() => null) : null,
      birthday: birthday ? toContactBirthday(birthday) : null,
    };
  },
};
