import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import type { CoordinatesInput } from './useCoordinatesInput';

interface CoordinatesFieldProps extends Pick<TextFieldProps, 'errorMessage' | 'ref'> {
  input: CoordinatesInput;
}

export function CoordinatesField({
  input,
  errorMessage,
  ...textFieldProps
}: CoordinatesFieldProps): ReactElement {
  const message = input.errorMessage ?? errorMessage;

  /** An error about the clipboard's text must outlast the blur that the Paste button causes. */
  function handleBlur(): void {
    if (input.errorMessage === null) input.submitText(input.text);
  }

  return (
    <View className="gap-2">
      <TextField
        {...textFieldProps}
        label="Coordinates"
        isLabelHidden
        icon="place"
        placeholder="Coordinates or a map link"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        value={input.text}
        errorMessage={message}
        onChangeText={input.editText}
        onBlur={handleBlur}
        trailing={
          input.text !== '' && (
            <IconButton
              label="Clear coordinates"
              icon="close"
              variant="muted"
              onPress={() => input.setCoordinates(null)}
            />
          )
        }
      />
      {!!message && input.hasShortLink && (
        <Notice
          icon="link"
          message="Short links hold no coordinates. In your map app, touch and hold the place, copy the two numbers that appear, and paste them here."
        />
      )}
    </View>
  );
}
