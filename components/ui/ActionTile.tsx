import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ActionItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionTileProps extends ActionItem {
  disabled?: boolean;
}

/** An icon above a label; several of them share a row. */
export function ActionTile({
  label,
  icon,
  onPress,
  isDestructive,
  disabled,
}: ActionTileProps): ReactElement {
  const tone = isDestructive ? 'danger' : 'foregroundSecondary';
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-16 flex-1 items-center justify-center gap-1 rounded-card border border-border bg-surface py-2"
    >
      <Icon name={icon} size={22} tone={tone} />
      <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
