import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  subtitle?: string | null;
  /** The current value, at the trailing edge. */
  value?: string;
  icon?: IconName;
  /** An `IconTile` or an avatar, in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. Holds a control only without `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** Without `label`, screen readers hear "title, subtitle, value". */
export function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  label,
  className,
  ...touchableProps
}: RowProps): ReactElement {
  const isPressable = touchableProps.onPress !== undefined;
  const rowClassName = clsx(
    'min-h-12.5 flex-row items-center gap-3',
    subtitle ? 'py-3' : 'py-1.5',
    className,
  );
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={isDestructive ? 'danger' : 'foregroundMuted'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <AppText
            variant={leading ? 'rowTitle' : 'label'}
            tone={isDestructive ? 'danger' : 'foreground'}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="metadata" tone="foregroundMuted" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText tone="foregroundMuted" numberOfLines={1} className="shrink">
            {value}
          </AppText>
        )}
      </View>
      {trailing === undefined && isPressable ? (
        <Icon name="chevron-right" tone="foregroundMuted" />
      ) : (
        trailing
      )}
    </>
  );

  if (!isPressable) return <View className={rowClassName}>{content}</View>;
  return (
    <Touchable
      label={label ?? [title, subtitle, value].filter(Boolean).join(', ')}
      className={rowClassName}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}
