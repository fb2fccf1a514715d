import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  /** The accessibility label. */
  label: string;
}

/** The base of every control: a role, a required label and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  className,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={clsx(pressableProps.disabled ? 'opacity-40' : 'active:opacity-60', className)}
      {...pressableProps}
    />
  );
}
