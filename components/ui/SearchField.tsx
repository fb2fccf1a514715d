import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon="close"
            variant="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
