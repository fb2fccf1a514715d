import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { MENU_SECTIONS } from '@/constants/menuSections';

const { icon, color } = MENU_SECTIONS.locations;

export const NO_LOCATIONS_STATE: EmptyStateProps = {
  icon,
  color,
  title: 'Save your first location',
  message: 'Add it to events for one-tap directions.',
};

export const NO_MATCHES_STATE: EmptyStateProps = {
  icon: 'search-off',
  color,
  title: 'No locations match',
  message: 'Check the spelling, or add it now.',
};
