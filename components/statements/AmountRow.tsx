import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { ActionTriggerProps } from '@/components/ui/SwipeCard';
import { Touchable } from '@/components/ui/Touchable';
import { formatMoney, type Money } from '@/domain/statements/money';

const LINE_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5';

interface AmountRowProps extends ActionTriggerProps {
  title: string;
  subtitle: string;
  amount: Money | null;
  badge?: BadgeProps | null;
  leading?: ReactNode;
  className?: string;
  onPress: () => void;
}

/** An amount that does not fit beside the title wraps below it; it is never truncated. */
export function AmountRow({
  title,
  subtitle,
  amount,
  badge,
  leading,
  className,
  ...touchableProps
}: AmountRowProps): ReactElement {
  const amountText = amount && formatMoney(amount);
  return (
    <Touchable
      label={[title, subtitle, amountText, badge?.label].filter(Boolean).join(', ')}
      {...touchableProps}
      className={clsx('flex-row items-center gap-3 py-3', className)}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <View className={LINE_CLASS_NAME}>
          <AppText variant={leading ? 'rowTitle' : 'label'} numberOfLines={2} className="shrink">
            {title}
          </AppText>
          {!!amountText && (
            <AppText variant="rowTitle" className="shrink">
              {amountText}
            </AppText>
          )}
        </View>
        <View className={LINE_CLASS_NAME}>
          <AppText variant="metadata" tone="foregroundMuted" numberOfLines={3} className="shrink">
            {subtitle}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
      </View>
    </Touchable>
  );
}
