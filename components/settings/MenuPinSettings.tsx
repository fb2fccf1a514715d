import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { DragHandle, SortableList } from '@/components/ui/SortableList';
import { MAX_MENU_PIN_COUNT } from '@/constants/limits';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { useSheet } from '@/hooks/useSheet';

import { MenuPinSheet } from './MenuPinSheet';
import { useSettingState } from './useSettingState';

export function MenuPinSettings(): ReactElement {
  const { openSheet } = useSheet();
  const [pinnedIds, setPinnedIds] = useSettingState('pinnedMenu');
  const pins = pinnedIds.map((id) => ({ id, ...MENU_SECTIONS[id] }));

  return (
    <Section title={`Main menu pins · ${pins.length} of ${MAX_MENU_PIN_COUNT}`}>
      <Card className="px-3.5">
        {pins.length > 0 && (
          <SortableList
            items={pins}
            renderItem={({ label, icon }) => (
              <Row
                title={label}
                icon={icon}
                trailing={<DragHandle itemLabel={label} />}
                className="border-b border-border bg-surface"
              />
            )}
            onReorder={(reorderedPins) => setPinnedIds(reorderedPins.map((pin) => pin.id))}
          />
        )}
        <Row
          title="Choose pins"
          subtitle={pins.length === 0 ? 'Pinned sections come first' : null}
          icon="push-pin"
          onPress={() => openSheet(<MenuPinSheet />)}
        />
      </Card>
    </Section>
  );
}
