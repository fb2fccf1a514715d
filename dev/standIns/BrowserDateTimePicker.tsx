import type { ReactElement } from 'react';

import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import type { EmbeddedPickerProps } from '@/types/device.types';

export function BrowserDateTimePicker({
  mode,
  value,
  onChange,
}: EmbeddedPickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = TEXT_STYLES.sheetTitle;
  return (
    <input
      type={mode}
      aria-label="Picker value"
      defaultValue={value}
      required
      {...(mode === 'date' && { min: MIN_DATE, max: MAX_DATE })}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        fontFamily,
        fontSize,
        padding: 16,
        borderRadius: 14,
        border: `1.5px solid ${colors.border}`,
        background: colors.surface,
        color: colors.foreground,
        colorScheme: scheme,
      }}
    />
  );
}
