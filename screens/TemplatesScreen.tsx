import type { ReactElement } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { useTemplateDeletion } from '@/components/templates/useTemplateDeletion';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RecordRow } from '@/components/ui/RecordRow';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { findRecord, findRecords } from '@/domain/planner/plannerData';
import { usePlannerActions, usePlannerData, useSetting } from '@/hooks/usePlanner';
import type { Template } from '@/types/event.types';
import type { RootScreenProps } from '@/types/navigation.types';
import { formatDuration, formatTime } from '@/utils/dateFormat';
import { formatCount, joinDetails, sortByName } from '@/utils/text';

export function TemplatesScreen({ navigation }: RootScreenProps<'Templates'>): ReactElement {
  const templatesById = usePlannerData((plannerData) => plannerData.templates);
  const clients = usePlannerData((plannerData) => plannerData.clients);
  const locations = usePlannerData((plannerData) => plannerData.locations);
  const clock = useSetting('clock');
  const { commitChanges } = usePlannerActions();
  const deleteTemplate = useTemplateDeletion();
  const templates = sortByName(templatesById.values()).sort(
    (first, second) => Number(second.pinned) - Number(first.pinned),
  );

  function renderTemplate(template: Template): ReactElement {
    const { id, name, pinned, defaultStart } = template;
    const subtitle = joinDetails(
      formatDuration(template.durationMin),
      defaultStart && formatTime(defaultStart, clock),
      findRecords(clients, template.clientIds)
        .map((client) => client.name)
        .join(', '),
      findRecord(locations, template.locationId)?.name,
    );
    return (
      <RecordRow
        recordId={id}
        title={name}
        subtitle={subtitle}
        label={`${name}, ${subtitle}${pinned ? ', pinned' : ''}`}
        leading={<IconTile icon={template.icon} color={template.color} />}
        trailing={pinned ? <Icon name="push-pin" size={18} tone="foregroundMuted" /> : undefined}
        onPress={() => navigation.navigate('TemplateEditor', { templateId: id })}
        actions={[
          {
            label: pinned ? 'Unpin' : 'Pin',
            icon: 'push-pin',
            onPress: () =>
              commitChanges({ templates: { put: [{ ...template, pinned: !pinned }] } }),
          },
          {
            label: 'Delete',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: () => deleteTemplate(template),
          },
        ]}
      />
    );
  }

  return (
    <ListScreen
      title="Templates"
      countLine={formatCount(templates.length, 'template')}
      items={templates}
      renderItem={renderTemplate}
      emptyState={{
        icon: MENU_SECTIONS.templates.icon,
        color: MENU_SECTIONS.templates.color,
        title: 'Create your first template',
        message: 'Save a color and a length once, then plan it in two taps.',
      }}
      addAction={{
        label: 'New template',
        onPress: () => navigation.navigate('TemplateEditor', {}),
      }}
    />
  );
}
