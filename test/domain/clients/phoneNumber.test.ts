import { parsePhoneNumber } from '@/domain/clients/phoneNumber';

describe('parsePhoneNumber', () => {
  it.each([
    ['separators', '+1 (555) 014-2.0', '+155501420'],
    ['a trunk prefix after a country code', '+44 (0)20 7946 0958', '+442079460958'],
    ['direction marks', '\u202a+1\u00a0555\u20110142\u202c', '+15550142'],
    ['an extension', '555 0142 ext. 12', '5550142'],
    ['a label', 'Mum: 555 0142', '5550142'],
    ['URL parameters', '5550142?body=hello&x=1#2', '5550142'],
  ])('removes %s', (_description, phone, expectedNumber) => {
    expect(parsePhoneNumber(phone)).toBe(expectedNumber);
  });

  it.each(['０１４２', '٠١٤٢', '۰۱۴۲'])('converts %s to ASCII digits', (phone) => {
    expect(parsePhoneNumber(phone)).toBe('0142');
  });

  it('returns null for text without a number', () => {
    expect(parsePhoneNumber('ask in room 4')).toBeNull();
  });
});
