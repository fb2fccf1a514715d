import { EVENT_COLORS } from './palette';

/** The main menu's sections in their default order. `pinnedMenu` stores these keys. */
export const MENU_SECTIONS = {
  calendar: {
    label: 'Calendar',
    icon: 'calendar-month',
    color: EVENT_COLORS.blue,
    tab: 'Calendar',
  },
  agenda: { label: 'Agenda', icon: 'view-agenda', color: EVENT_COLORS.slate, tab: 'Agenda' },
  templates: {
    label: 'Templates',
    icon: 'dashboard-customize',
    color: EVENT_COLORS.indigo,
    route: 'Templates',
  },
  weeklyRules: {
    label: 'Weekly events',
    icon: 'event-repeat',
    color: EVENT_COLORS.violet,
    route: 'WeeklyRules',
  },
  trackers: { label: 'Trackers', icon: 'autorenew', color: EVENT_COLORS.cyan, route: 'Trackers' },
  clients: { label: 'Clients', icon: 'people-alt', color: EVENT_COLORS.orange, tab: 'Clients' },
  locations: { label: 'Locations', icon: 'place', color: EVENT_COLORS.lime, route: 'Locations' },
  todos: { label: 'To-do', icon: 'check-circle', color: EVENT_COLORS.green, tab: 'Todos' },
  birthdays: { label: 'Birthdays', icon: 'cake', color: EVENT_COLORS.pink, route: 'Birthdays' },
  overview: {
    label: 'Monthly overview',
    icon: 'bar-chart',
    color: EVENT_COLORS.amber,
    route: 'Overview',
  },
} as const;

export type MenuSectionId = keyof typeof MENU_SECTIONS;

export const MENU_SECTION_IDS = Object.keys(MENU_SECTIONS) as MenuSectionId[];
