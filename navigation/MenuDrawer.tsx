import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useStore } from 'zustand';

import { MainMenu } from '@/components/menu/MainMenu';
import { BACKDROP_COLOR } from '@/constants/palette';
import { useStores } from '@/hooks/useAppContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useTheme } from '@/hooks/useTheme';

const MAX_DRAWER_WIDTH = 340;

interface MenuDrawerProps {
  children: ReactNode;
}

export function MenuDrawer({ children }: MenuDrawerProps): ReactElement {
  const { overlayStore } = useStores();
  const isOpen = useStore(overlayStore, (state) => state.isMenuOpen);
  const { setMenuOpen } = overlayStore.getState();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  // The menu mounts when it first opens, so that it adds nothing to the launch.
  const [hasOpened, setHasOpened] = useState(false);
  if (isOpen && !hasOpened) setHasOpened(true);

  const closeMenu = (): void => setMenuOpen(false);
  useHardwareBack(isOpen, closeMenu);

  return (
    <Drawer
      open={isOpen}
      onOpen={() => setMenuOpen(true)}
      onClose={closeMenu}
      drawerPosition="right"
      drawerType="front"
      // An edge swipe would compete with the calendar's paging.
      swipeEnabled={isOpen}
      overlayAccessibilityLabel="Close menu"
      overlayStyle={{ backgroundColor: BACKDROP_COLOR }}
      drawerStyle={{
        width: Math.min(width * 0.84, MAX_DRAWER_WIDTH),
        backgroundColor: colors.background,
        borderTopLeftRadius: 24,
        borderBottomLeftRadius: 24,
      }}
      renderDrawerContent={() =>
        hasOpened && (
          <View aria-hidden={!isOpen} className="flex-1">
            <MainMenu onClose={closeMenu} />
          </View>
        )
      }
    >
      {children}
    </Drawer>
  );
}
