export const PRODUCT_ID = '-//Dittoday//Planner//EN';
export const COLOR_PROPERTY = 'x-dittoday-color';

/** A TEXT value can hold no control character except tab and an escaped line feed. */
export const CONTROL_CHARACTERS = /[\x00-\x08\x0b-\x1f\x7f]/g;

/** What a decoder writes for bytes that are not valid UTF-8. */
export const REPLACEMENT_CHARACTER = '\ufffd';

/** The BYDAY and WKST codes in ISO order: the index of a weekday is its number minus 1. */
export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

/** Returns the ISO weekday of a BYDAY value such as `MO` or `-1FR`. */
export function parseWeekdayCode(code: string): number {
  return WEEKDAY_CODES.indexOf(code.slice(-2)) + 1;
}
