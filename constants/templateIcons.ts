/** The MaterialIcons glyphs that a template can store, each with the name that users hear. */
export const TEMPLATE_ICON_LABELS = {
  event: 'Calendar',
  work: 'Work',
  'fitness-center': 'Gym',
  'menu-book': 'Book',
  school: 'School',
  piano: 'Piano',
  'self-improvement': 'Yoga',
  'directions-run': 'Running',
  pool: 'Swimming',
  'directions-bike': 'Cycling',
  'sports-soccer': 'Football',
  'sports-tennis': 'Tennis',
  laptop: 'Laptop',
  groups: 'Meeting',
  call: 'Call',
  translate: 'Languages',
  science: 'Science',
  brush: 'Art',
  'music-note': 'Music',
  'photo-camera': 'Camera',
  'content-cut': 'Haircut',
  spa: 'Spa',
  'medical-services': 'Health',
  build: 'Repair',
  restaurant: 'Meal',
  'shopping-cart': 'Shopping',
  home: 'Home',
  pets: 'Pets',
  'directions-car': 'Car',
  bedtime: 'Night',
} as const;

export type TemplateIcon = keyof typeof TEMPLATE_ICON_LABELS;

export const TEMPLATE_ICONS = Object.keys(TEMPLATE_ICON_LABELS) as TemplateIcon[];
