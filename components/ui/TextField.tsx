import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** A multiline field that starts at the height of one line. */
  isCompact?: boolean;
  errorMessage?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

// No lineHeight: on iOS it shifts the text of a single-line input downwards.
const { fontFamily, fontSize } = TEXT_STYLES.body;

export function TextField({
  label,
  isLabelHidden,
  isCompact,
  errorMessage,
  icon,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const multilineClassName = isCompact ? 'max-h-32 min-h-12 py-3.5' : 'max-h-48 min-h-22 py-3';
  const validBorderColor = isFocused ? colors.action : colors.border;

  return (
    <View className={clsx('gap-2', className)}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="section" tone="foregroundMuted">
          {label}
        </AppText>
      )}
      <View
        className="flex-row items-center gap-2 rounded-control border-[1.5px] bg-surface pl-3.5"
        style={{ borderColor: errorMessage ? colors.danger : validBorderColor }}
      >
        {icon && <Icon name={icon} tone="foregroundMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.foregroundMuted}
          cursorColor={colors.action}
          keyboardAppearance={scheme}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 pr-3.5 pl-0 outline-0',
            inputProps.multiline ? multilineClassName : 'min-h-12 py-3',
          )}
          style={{ fontFamily, fontSize, color: colors.foreground }}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
