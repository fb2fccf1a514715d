import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { ON_GRADIENT_COLOR, THEME_COLORS } from '@/constants/palette';

import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { className: 'bg-action', content: { tone: 'onAction' } },
  tinted: { className: 'bg-action-tint', content: { tone: 'action' } },
  outline: { className: 'border-[1.5px] border-border bg-surface', content: { tone: 'action' } },
  neutral: {
    className: 'border-[1.5px] border-border bg-surface',
    content: { tone: 'foreground' },
  },
  dashed: {
    className: 'border-[1.5px] border-dashed border-border-strong',
    content: { tone: 'action' },
  },
  danger: { className: 'bg-danger-tint', content: { tone: 'danger' } },
  plain: { className: '', content: { tone: 'action' } },
  plainDanger: { className: '', content: { tone: 'danger' } },
  muted: { className: '', content: { tone: 'foregroundMuted' } },
  gradientPrimary: { className: 'bg-white', content: { color: THEME_COLORS.light.brand } },
  gradientSecondary: { className: 'bg-white/15', content: { color: ON_GRADIENT_COLOR } },
} satisfies Record<string, { className: string; content: Pick<AppTextProps, 'tone' | 'color'> }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact' | 'pill';
  icon?: IconName;
  disabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

const SIZES = {
  regular: { className: 'min-h-13 gap-2 rounded-control px-4 py-2', text: 'button', iconSize: 20 },
  compact: {
    className: 'min-h-11 gap-1.5 rounded-control px-3.5 py-1.5',
    text: 'rowTitle',
    iconSize: 18,
  },
  pill: { className: 'min-h-11 gap-1.5 rounded-full px-3.5 py-1.5', text: 'chip', iconSize: 16 },
} as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, content } = BUTTON_VARIANTS[variant];
  const { className: sizeClassName, text, iconSize } = SIZES[size];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center',
        sizeClassName,
        variantClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={iconSize} {...content} />}
      <AppText variant={text} className="shrink text-center" {...content}>
        {label}
      </AppText>
    </Touchable>
  );
}
