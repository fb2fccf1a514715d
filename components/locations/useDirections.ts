import { Platform } from 'react-native';

import { useDialogs } from '@/components/sheets/useDialogs';
import {
  createDirectionsUrl,
  GEO_URI_FORMAT,
  type NavigationApp,
} from '@/domain/locations/directions';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';
import type { SavedLocation } from '@/types/location.types';

import { useNavigationApps } from './useNavigationApps';

export const NO_NAVIGATION_APP_TOAST = {
  message: 'No navigation app found',
  tone: 'error',
} as const;

/** Returns a function that opens a navigation app for a location. */
export function useDirections(): (location: SavedLocation) => Promise<void> {
  const { navigationLinks } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { chooseOption } = useDialogs();
  const { showToast } = useToast();
  const listInstalledApps = useNavigationApps();

  /** iOS has no system chooser. Resolves to `undefined` when the user dismisses the app's own. */
  async function chooseApp(location: SavedLocation): Promise<NavigationApp | undefined> {
    const installedApps = await listInstalledApps();
    const usableApps = installedApps.filter((app) => createDirectionsUrl(app, location) !== null);
    const preferredApp = installedApps.find(
      ({ id }) => id === getPlannerData().settings.navigationApp,
    );
    if (preferredApp && usableApps.includes(preferredApp)) return preferredApp;
    if (usableApps.length === 1) return usableApps[0];

    const chosenApp = await chooseOption({
      title: 'Navigate with',
      subtitle: preferredApp
        ? `${preferredApp.name} needs coordinates, and this location has only an address`
        : 'You can change this later in Settings',
      options: usableApps.map((app) => ({ label: app.name, icon: 'directions', value: app })),
    });
    if (chosenApp && !preferredApp) commitChanges({ settings: { navigationApp: chosenApp.id } });
    return chosenApp;
  }

  async function openDirections(location: SavedLocation): Promise<void> {
    const format = Platform.OS === 'android' ? GEO_URI_FORMAT : await chooseApp(location);
    const url = format && createDirectionsUrl(format, location);
    if (url) await navigationLinks.openUrl(url);
  }

  return (location) => openDirections(location).catch(() => showToast(NO_NAVIGATION_APP_TOAST));
}
