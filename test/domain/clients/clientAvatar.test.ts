import { formatInitials } from '@/domain/clients/clientAvatar';

describe('formatInitials', () => {
  it.each([
    ['Maya Lind', 'ML'],
    ['ana de la cruz', 'AC'],
    ['Cher', 'C'],
    ['E\u0301mile (piano) 2', 'ÉP'],
    ['𠮷田', '𠮷'],
    ['🎹', ''],
  ])('formats "%s" as "%s"', (name, expectedInitials) => {
    expect(formatInitials(name)).toBe(expectedInitials);
  });
});
