import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { contactPicker } from '@/services/media/contactPicker.service';
import { JPEG_BYTES, mockImage } from '@/test/support/mockImage';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {
    FULL_NAME: 'fullName',
    COMPANY: 'company',
    PHONES: 'phones',
    IMAGE: 'image',
    BIRTHDAY: 'birthday',
    DATES: 'dates',
  },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockContactPhoto() {
  const photoFile = new File(Paths.cache, 'contact.png');
  photoFile.write('png');
  return { photoFile, ...mockImage(96, 96) };
}

/** Mirrors the native modules: only iOS has a `birthday` field, and Android labels a date. */
function mockPickedContact({ birthday = null, ...fields }) {
  const dates = [{ id: '1', label: 'anniversary', date: { day: 1, month: 6 } }];
  if (birthday) dates.push({ id: '2', label: 'birthday', date: birthday });
  const details = {
    fullName: 'Zoë Carter',
    company: null,
    phones: [],
    image: null,
    ...(Platform.OS === 'ios' ? { birthday } : { dates }),
    ...fields,
  };
  Contact.presentPicker.mockResolvedValue({
    id: 'contact-1',
    async getDetails(fieldNames) {
      const unknownName = fieldNames.find((name) => !(name in details));
      if (unknownName) throw new Error(`'${unknownName}' is not present in ContactField enum`);
      return Object.fromEntries(fieldNames.map((name) => [name, details[name]]));
    },
  });
}

describe('contactPicker', () => {
  it('returns the name, phones, photo and birthday', async () => {
    mockPickedContact({
      phones: [{ id: '1', number: '+1 555 0171' }, { id: '2' }],
      image: mockContactPhoto().photoFile.uri,
      birthday: { day: 24, month: 12, year: 1990 },
    });

    expect(await contactPicker.pickContact()).toEqual({
      id: 'contact-1',
      name: 'Zoë Carter',
      phones: ['+1 555 0171'],
      photoBytes: JPEG_BYTES,
      birthday: { day: 24, month: 12, year: 1990 },
    });
  });

  it('deletes the source photo only on iOS, where it is a copy', async () => {
    const { photoFile } = mockContactPhoto();
    mockPickedContact({ image: photoFile.uri });
    await contactPicker.pickContact();

    expect(photoFile.exists).toBe({ ios: false, android: true }[Platform.OS]);
  });

  it('returns a contact whose photo is unreadable', async () => {
    const { photoFile, image } = mockContactPhoto();
    image.saveAsync.mockRejectedValue(new Error('Corrupted image data'));
    mockPickedContact({ image: photoFile.uri });

    expect(await contactPicker.pickContact()).toMatchObject({
      name: 'Zoë Carter',
      photoBytes: null,
    });
  });

  it('returns a contact that has only a company name', async () => {
    mockPickedContact({ fullName: '', company: 'Studio East' });

    expect(await contactPicker.pickContact()).toEqual({
      id: 'contact-1',
      name: 'Studio East',
      phones: [],
      photoBytes: null,
      birthday: null,
    });
  });

  it.each([undefined, 1604])('reads the birth year %s as unknown', async (year) => {
    mockPickedContact({ birthday: { day: 24, month: 12, year } });

    expect((await contactPicker.pickContact()).birthday).toEqual({
      day: 24,
      month: 12,
      year: null,
    });
  });

  it('returns null on cancellation', async () => {
    Contact.presentPicker.mockResolvedValue(null);

    expect(await contactPicker.pickContact()).toBeNull();
  });

  it('reports a denied permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await contactPicker.permission.requestAccess()).toBe('denied');
  });

  it('rejects when the picked contact is unreadable', async () => {
    Contact.presentPicker.mockResolvedValue({
      id: 'contact-1',
      getDetails: () => Promise.reject(new Error('Contact not found')),
    });

    await expect(contactPicker.pickContact()).rejects.toThrow('Contact not found');
  });
});
