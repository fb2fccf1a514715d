import type { Template } from '@/types/event.types';
import { compareStrings, sortByName } from '@/utils/text';

const MAX_RECENT_COUNT = 4;

interface TemplateGroups {
  pinned: Template[];
  recent: Template[];
  remaining: Template[];
}

/** Puts each template in one group. `recent` is ordered by last use, the others by name. */
export function groupTemplates(templates: Iterable<Template>): TemplateGroups {
  const sortedTemplates = sortByName(templates);
  const unpinned = sortedTemplates.filter((template) => !template.pinned);
  const recent = unpinned
    .filter((template) => template.lastUsedAt !== null)
    .sort((first, second) => compareStrings(second.lastUsedAt ?? '', first.lastUsedAt ?? ''))
    .slice(0, MAX_RECENT_COUNT);
  return {
    pinned: sortedTemplates.filter((template) => template.pinned),
    recent,
    remaining: unpinned.filter((template) => !recent.includes(template)),
  };
}
