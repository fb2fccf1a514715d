import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { useSheet } from '@/hooks/useSheet';

import { Sheet } from './Sheet';

export interface SheetAction extends Pick<
  RowProps,
  'subtitle' | 'icon' | 'leading' | 'isDestructive'
> {
  label: string;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ title, subtitle, actions }: ActionSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <CardGroup>
        {actions.map(({ label, isSelected, onPress, ...rowProps }, index) => (
          <Row
            key={index}
            {...rowProps}
            title={label}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            trailing={isSelected ? <Icon name="check" tone="action" /> : null}
            onPress={() => closeSheet(onPress)}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
