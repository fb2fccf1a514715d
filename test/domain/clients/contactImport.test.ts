import { createBirthdayFixture, createClientFixture } from '@/dev/data/recordFixtures';
import {
  findContactClient,
  findNewBirthday,
  listDistinctPhones,
  mergeContactFields,
} from '@/domain/clients/contactImport';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const CONTACT = {
  id: 'contact-1',
  name: 'Zoë Carter',
  phones: ['+1 555 0171'],
  photoBytes: null,
  birthday: { day: 24, month: 12, year: null },
};

describe('findContactClient', () => {
  function findClientId(fields) {
    const { clients } = createTestPlanner({
      clients: [createClientFixture({ id: 'zoe', ...fields })],
    });
    return findContactClient(clients, CONTACT)?.id;
  }

  it('finds an imported client who was renamed', () => {
    expect(findClientId({ name: 'Mrs Carter', deviceContactId: 'contact-1' })).toBe('zoe');
  });

  it('finds a typed client with the same name and number', () => {
    expect(findClientId({ name: 'zoe carter', phone: '+1-555-0171' })).toBe('zoe');
  });

  it('ignores a client who shares only the number', () => {
    expect(findClientId({ name: 'Max Carter', phone: '+1 555 0171' })).toBeUndefined();
  });
});

describe('listDistinctPhones', () => {
  it('drops a number that differs only in formatting', () => {
    expect(
      listDistinctPhones({ ...CONTACT, phones: ['555 0171', '(555) 0171', '555 0182'] }),
    ).toEqual(['555 0171', '555 0182']);
  });
});

describe('mergeContactFields', () => {
  const EMPTY_FIELDS = { deviceContactId: 'contact-1', name: '', phone: null, photoUri: null };

  it('keeps the values that the contact lacks', () => {
    const client = createClientFixture({ phone: '555 0142', photoUri: 'media/maya.jpg' });

    expect(mergeContactFields(client, EMPTY_FIELDS)).toEqual({
      ...client,
      deviceContactId: 'contact-1',
    });
  });

  it('truncates the name to 60 characters', () => {
    const { name } = mergeContactFields(createClientFixture(), {
      ...EMPTY_FIELDS,
      name: 'x'.repeat(61),
    });

    expect(name).toHaveLength(60);
  });
});

describe('findNewBirthday', () => {
  it.each([
    ['is linked to the client', { clientId: 'zoe' }],
    ['has the same name and date', { name: 'Zoe Carter', day: 24, month: 12 }],
  ])('returns null when a listed birthday %s', (_description, fields) => {
    const { birthdays } = createTestPlanner({ birthdays: [createBirthdayFixture(fields)] });

    expect(findNewBirthday(birthdays, CONTACT, 'zoe')).toBeNull();
  });

  it('returns null for a date that does not exist', () => {
    const contact = { ...CONTACT, birthday: { day: 31, month: 4, year: null } };

    expect(findNewBirthday(createTestPlanner().birthdays, contact, 'zoe')).toBeNull();
  });
});
