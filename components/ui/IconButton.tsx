import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { BUTTON_VARIANTS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  onPress: () => void;
  variant?: ButtonVariant;
  isRound?: boolean;
}

export function IconButton({
  icon,
  onPress,
  variant = 'neutral',
  isRound,
  className,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { className: variantClassName, content } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      className={clsx(
        'size-11 items-center justify-center',
        isRound ? 'rounded-full' : 'rounded-control',
        variantClassName,
        className,
      )}
    >
      <Icon name={icon} size={22} {...content} />
    </Touchable>
  );
}
