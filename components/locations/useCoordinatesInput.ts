import { useState } from 'react';

import { MAX_PASTE_LENGTH } from '@/constants/limits';
import { formatCoordinates } from '@/domain/locations/coordinates';
import { getCoordinatesError } from '@/domain/locations/locationForm';
import { hasShortMapLink, parseCoordinates } from '@/domain/locations/parseCoordinates';
import type { Coordinates } from '@/types/location.types';

export interface CoordinatesInput {
  text: string;
  coordinates: Coordinates | null;
  errorMessage: string | null;
  hasShortLink: boolean;
  setCoordinates: (coordinates: Coordinates | null) => void;
  /** Takes an edit of the field. A paste is checked at once; typing is not, until `submitText`. */
  editText: (text: string) => void;
  /** Replaces the field's text with the coordinates in `text`, or keeps it and shows the error. */
  submitText: (text: string) => void;
}

/** The behavior of a `CoordinatesField` whose text the caller stores. */
export function useCoordinatesInput(
  fieldText: string,
  setFieldText: (text: string) => void,
): CoordinatesInput {
  // A check applies only while the field keeps the text that it had at that moment.
  const [lastCheck, setLastCheck] = useState({ checkedText: '', fieldText });
  const checkedText = lastCheck.fieldText === fieldText ? lastCheck.checkedText : '';

  function updateField(nextFieldText: string, nextCheckedText: string): void {
    setLastCheck({ checkedText: nextCheckedText, fieldText: nextFieldText });
    setFieldText(nextFieldText);
  }

  function setCoordinates(coordinates: Coordinates | null): void {
    updateField(coordinates ? formatCoordinates(coordinates) : '', '');
  }

  function editText(text: string): void {
    const isPaste = text.length - fieldText.length > 1;
    if (text.length > MAX_PASTE_LENGTH) updateField(fieldText, text);
    else updateField(text, isPaste ? text : '');
  }

  function submitText(text: string): void {
    const coordinates = parseCoordinates(text);
    if (coordinates) setCoordinates(coordinates);
    else updateField(fieldText, text);
  }

  return {
    text: fieldText,
    coordinates: parseCoordinates(fieldText),
    errorMessage: getCoordinatesError(checkedText),
    hasShortLink: hasShortMapLink(checkedText || fieldText),
    setCoordinates,
    editText,
    submitText,
  };
}
