import { type ReactElement, useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface IntegerFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  /** Receives null for blank text, and NaN, which every schema rejects, for other non-digits. */
  onChange: (value: number | null) => void;
}

function parseInteger(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function IntegerField({
  value,
  onChange,
  ...textFieldProps
}: IntegerFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  // The typed text stays as it is, such as "05", until the value changes from outside.
  const text = Object.is(parseInteger(typedText), value) ? typedText : `${value ?? ''}`;

  function handleChangeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseInteger(nextText));
  }

  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      {...textFieldProps}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
