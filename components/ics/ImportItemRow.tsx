import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import type { ImportItem } from '@/domain/ics/importPreview';
import { useSetting } from '@/hooks/usePlanner';

import { listItemDetails } from './importText';

interface ImportItemRowProps {
  item: ImportItem;
  isSelected: boolean;
  onToggle: () => void;
}

function getItemIcon({ weeklyRule, events }: ImportItem): IconName {
  if (weeklyRule) return 'repeat';
  return events.length > 1 ? 'date-range' : 'event';
}

export function ImportItemRow({ item, isSelected, onToggle }: ImportItemRowProps): ReactElement {
  const details = listItemDetails(item, useSetting('clock'));
  const { title, color } = item.mainRecord;
  return (
    <Card className="px-3.5">
      <Row
        title={title}
        subtitle={details.join('\n')}
        label={[title, ...details].join(', ')}
        role="checkbox"
        aria-checked={isSelected}
        leading={<IconTile icon={getItemIcon(item)} color={color} />}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            size={24}
            tone={isSelected ? 'action' : 'borderStrong'}
          />
        }
        onPress={onToggle}
      />
    </Card>
  );
}
