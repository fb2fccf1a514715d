import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { useClockUpdates } from '@/hooks/useClock';
import type { RootStackParamList } from '@/types/navigation.types';

import { TabNavigator } from './TabNavigator';

type StackedRouteName = Exclude<keyof RootStackParamList, 'Tabs'>;

/** A screen's module is evaluated when the screen first opens, not at launch. */
const SCREEN_LOADERS: Record<StackedRouteName, () => ComponentType> = {
  EventEditor: () => require('@/screens/EventEditorScreen').EventEditorScreen,
  Templates: () => require('@/screens/TemplatesScreen').TemplatesScreen,
  TemplateEditor: () => require('@/screens/TemplateEditorScreen').TemplateEditorScreen,
  WeeklyRules: () => require('@/screens/WeeklyRulesScreen').WeeklyRulesScreen,
  WeeklyRuleEditor: () => require('@/screens/WeeklyRuleEditorScreen').WeeklyRuleEditorScreen,
  Trackers: () => require('@/screens/TrackersScreen').TrackersScreen,
  TrackerEditor: () => require('@/screens/TrackerEditorScreen').TrackerEditorScreen,
  ClientDetail: () => require('@/screens/ClientDetailScreen').ClientDetailScreen,
  ClientEditor: () => require('@/screens/ClientEditorScreen').ClientEditorScreen,
  RateEditor: () => require('@/screens/RateEditorScreen').RateEditorScreen,
  Locations: () => require('@/screens/LocationsScreen').LocationsScreen,
  LocationEditor: () => require('@/screens/LocationEditorScreen').LocationEditorScreen,
  LocationMap: () => require('@/screens/LocationMapScreen').LocationMapScreen,
  Birthdays: () => require('@/screens/BirthdaysScreen').BirthdaysScreen,
  BirthdayEditor: () => require('@/screens/BirthdayEditorScreen').BirthdayEditorScreen,
  Overview: () => require('@/screens/OverviewScreen').OverviewScreen,
  Settings: () => require('@/screens/SettingsScreen').SettingsScreen,
  BackupExport: () => require('@/screens/BackupExportScreen').BackupExportScreen,
  BackupImport: () => require('@/screens/BackupImportScreen').BackupImportScreen,
  Snapshots: () => require('@/screens/SnapshotsScreen').SnapshotsScreen,
  IcsImport: () => require('@/screens/IcsImportScreen').IcsImportScreen,
  About: () => require('@/screens/AboutScreen').AboutScreen,
  Notices: () => require('@/screens/NoticesScreen').NoticesScreen,
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with rows, sliders and maps.
  fullScreenGestureEnabled: false,
};

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  useClockUpdates();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
        <Stack.Screen key={name} name={name as StackedRouteName} getComponent={loadScreen} />
      ))}
    </Stack.Navigator>
  );
}
