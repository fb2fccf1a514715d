import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { MAX_MENU_PIN_COUNT } from '@/constants/limits';
import { MENU_SECTION_IDS, MENU_SECTIONS, type MenuSectionId } from '@/constants/menuSections';
import { useServices } from '@/hooks/useAppContext';
import { useSheet } from '@/hooks/useSheet';
import { useToast } from '@/hooks/useToast';

import { useSettingState } from './useSettingState';

export function MenuPinSheet(): ReactElement {
  const { closeSheet } = useSheet();
  const { showToast } = useToast();
  const { playHaptic } = useServices();
  const [pinnedIds, setPinnedIds] = useSettingState('pinnedMenu');

  function togglePin(sectionId: MenuSectionId): void {
    if (pinnedIds.includes(sectionId)) {
      setPinnedIds(pinnedIds.filter((pinnedId) => pinnedId !== sectionId));
    } else if (pinnedIds.length < MAX_MENU_PIN_COUNT) {
      setPinnedIds([...pinnedIds, sectionId]);
    } else {
      playHaptic('warning');
      showToast({
        message: `You can pin up to ${MAX_MENU_PIN_COUNT}. Unpin one first.`,
        tone: 'info',
      });
    }
  }

  function renderSection(sectionId: MenuSectionId): ReactElement {
    const { label, icon, color } = MENU_SECTIONS[sectionId];
    const isPinned = pinnedIds.includes(sectionId);
    return (
      <Row
        key={sectionId}
        role="checkbox"
        aria-checked={isPinned}
        title={label}
        leading={<IconTile icon={icon} color={color} />}
        trailing={
          <Icon
            name={isPinned ? 'check-circle' : 'radio-button-unchecked'}
            size={24}
            tone={isPinned ? 'action' : 'borderStrong'}
          />
        }
        onPress={() => togglePin(sectionId)}
      />
    );
  }

  return (
    <Sheet
      title="Main menu pins"
      subtitle={`${pinnedIds.length} of ${MAX_MENU_PIN_COUNT} pinned`}
      headerAction={<Button label="Done" size="pill" onPress={closeSheet} />}
    >
      <CardGroup>{MENU_SECTION_IDS.map(renderSection)}</CardGroup>
    </Sheet>
  );
}
