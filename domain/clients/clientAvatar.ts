import { EVENT_COLORS } from '@/constants/palette';

const AVATAR_COLORS = Object.values(EVENT_COLORS).filter((color) => color !== EVENT_COLORS.slate);

/** Returns the first letters of the first and the last word; '' for a name without letters. */
export function formatInitials(name: string): string {
  const [firstLetter = '', ...otherLetters] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}

/** Derived from the id, so that renaming a client keeps the color. */
export function getAvatarColor(clientId: string): string {
  const checksum = [...clientId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? EVENT_COLORS.slate;
}
