import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { createTemplate, STARTER_TEMPLATES } from '@/domain/templates/templateFactory';
import { groupTemplates } from '@/domain/templates/templateGroups';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { Template } from '@/types/event.types';
import { formatDuration } from '@/utils/dateFormat';
import { createSearchMatcher, normalizeSearchText } from '@/utils/text';

const MIN_SEARCHABLE_COUNT = 9;
/** In a narrower window, in unscaled points, two columns break a word of 8 letters. */
const MIN_TWO_COLUMN_WIDTH = 335;

interface TemplateSection {
  title: string;
  templates: Template[];
}

interface TemplateGridProps {
  /** A starter template is not stored yet; the caller's commit must put it. */
  onSelect: (template: Template) => void;
}

/** Reads the templates once, so that their order holds while the sheet is open. */
function useTemplateSections(): TemplateSection[] {
  const { clock, createId } = useServices();
  const { getPlannerData } = usePlannerActions();
  const [sections] = useState(() => {
    const { templates } = getPlannerData();
    if (templates.isEmpty()) {
      return [
        {
          title: 'Start with one of these',
          templates: STARTER_TEMPLATES.map((fields) =>
            createTemplate(createId(), clock.getNow(), fields),
          ),
        },
      ];
    }
    const { pinned, recent, remaining } = groupTemplates(templates.values());
    return [
      { title: 'Pinned', templates: pinned },
      { title: 'Recent', templates: recent },
      {
        title: remaining.length === templates.size ? 'Templates' : 'More templates',
        templates: remaining,
      },
    ];
  });
  return sections;
}

export function TemplateGrid({ onSelect }: TemplateGridProps): ReactElement {
  const sections = useTemplateSections();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const [query, setQuery] = useState('');
  const isMatch = createSearchMatcher(query);
  const matchingSections = sections
    .map(({ title, templates }) => ({
      title,
      templates: templates.filter(({ name }) => isMatch(normalizeSearchText(name))),
    }))
    .filter(({ templates }) => templates.length > 0);

  return (
    <>
      {sections.flatMap(({ templates }) => templates).length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search templates" value={query} onChangeText={setQuery} />
      )}
      {matchingSections.length === 0 && (
        <AppText tone="foregroundMuted" className="py-4 text-center">
          No template matches your search
        </AppText>
      )}
      {matchingSections.map(({ title, templates }) => (
        <Section key={title} title={title}>
          <View className="-m-1 flex-row flex-wrap">
            {templates.map((template) => (
              <View key={template.id} className={hasTwoColumns ? 'w-1/2 p-1' : 'w-full p-1'}>
                <Card className="grow justify-center">
                  <Row
                    title={template.name}
                    subtitle={formatDuration(template.durationMin)}
                    leading={<IconTile icon={template.icon} color={template.color} />}
                    trailing={null}
                    onPress={() => onSelect(template)}
                    className="pr-1 pl-2.5"
                  />
                </Card>
              </View>
            ))}
          </View>
        </Section>
      ))}
    </>
  );
}
