import { createLocationFixture } from '@/dev/data/recordFixtures';
import {
  formatDeletionEffect,
  formatLocationDetail,
  formatTownAddress,
} from '@/domain/locations/locationText';

describe('formatLocationDetail', () => {
  it.each([
    ['the address', { address: '4 Mill Road' }, '4 Mill Road'],
    ['the coordinates without an address', {}, '52.52, 13.405'],
    [
      'nothing when the address is the name',
      { name: 'B204', address: 'B204', lat: null, lng: null },
      null,
    ],
  ])('shows %s', (_case, fields, expectedDetail) => {
    expect(formatLocationDetail(createLocationFixture(fields))).toBe(expectedDetail);
  });
});

describe('formatTownAddress', () => {
  it.each([
    ['Munich', 'Bavaria, Germany', 'Munich, Bavaria, Germany'],
    ['Berlin', 'Berlin, Germany', 'Berlin, Germany'],
  ])('names %s once', (name, address, expectedAddress) => {
    expect(formatTownAddress({ name, address })).toBe(expectedAddress);
  });
});

describe('formatDeletionEffect', () => {
  it('says so when nothing uses the location', () => {
    expect(formatDeletionEffect({ events: { put: [] } })).toBe('No events use this location.');
  });

  it('counts each kind of record separately', () => {
    const deletion = {
      events: { put: [{}, {}] },
      weeklyRules: { put: [{}] },
      clients: { put: [{}] },
    };

    expect(formatDeletionEffect(deletion)).toBe(
      'It will be removed from 2 events, 1 weekly event and 1 client. Nothing else is deleted.',
    );
  });
});
