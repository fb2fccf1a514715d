import { IOS_NAVIGATION_APPS, type NavigationApp } from '@/domain/locations/directions';
import { useServices } from '@/hooks/useAppContext';

/** Returns a function that lists the navigation apps installed on an iOS device. */
export function useNavigationApps(): () => Promise<NavigationApp[]> {
  const { navigationLinks } = useServices();

  return async () => {
    const installedFlags = await Promise.all(
      IOS_NAVIGATION_APPS.map(
        ({ scheme }) => scheme === null || navigationLinks.canOpenUrl(`${scheme}://`),
      ),
    );
    return IOS_NAVIGATION_APPS.filter((_app, index) => installedFlags[index]);
  };
}
