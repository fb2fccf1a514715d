import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useDialogs } from '@/components/sheets/useDialogs';
import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { IOS_NAVIGATION_APPS, type NavigationApp } from '@/domain/locations/directions';
import { usePlannerActions, useSetting } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';

import { NO_NAVIGATION_APP_TOAST } from './useDirections';
import { useNavigationApps } from './useNavigationApps';

const NO_PREFERENCE_LABEL = 'Ask next time';

/** The "Navigation" section of Settings; nothing on Android, where the system keeps the choice. */
export function NavigationSettings(): ReactElement | null {
  const preferredAppId = useSetting('navigationApp');
  const { commitChanges } = usePlannerActions();
  const { showActions } = useDialogs();
  const { showToast } = useToast();
  const listInstalledApps = useNavigationApps();
  if (Platform.OS === 'android') return null;

  const preferredApp = IOS_NAVIGATION_APPS.find(({ id }) => id === preferredAppId) ?? null;

  function showApps(apps: NavigationApp[]): void {
    showActions({
      title: 'Navigate with',
      subtitle: 'Navigation apps on this phone',
      actions: [...apps, null].map((app) => ({
        label: app?.name ?? NO_PREFERENCE_LABEL,
        isSelected: app === preferredApp,
        onPress: () => commitChanges({ settings: { navigationApp: app?.id ?? null } }),
      })),
    });
  }

  return (
    <Section title="Navigation">
      <CardGroup>
        <Row
          icon="directions"
          title="Navigate with"
          value={preferredApp?.name ?? NO_PREFERENCE_LABEL}
          onPress={() =>
            listInstalledApps().then(showApps, () => showToast(NO_NAVIGATION_APP_TOAST))
          }
        />
      </CardGroup>
    </Section>
  );
}
