import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { KeyboardHeightProvider } from '@/components/app/KeyboardHeightProvider';
import { PlannerGate } from '@/components/app/PlannerGate';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { ToastHost } from '@/components/app/ToastHost';
import { StorageMaintenance } from '@/components/backup/StorageMaintenance';
import { ReminderSync } from '@/components/reminders/ReminderSync';
import { SheetHost } from '@/components/sheets/SheetHost';
import { AppContext } from '@/hooks/useAppContext';
import { AppNavigationContainer } from '@/navigation/AppNavigationContainer';
import { MenuDrawer } from '@/navigation/MenuDrawer';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createStores } from '@/stores/createStores';
import type { Services } from '@/types/services.types';

/** Returns the root component, with its own stores on top of `services`. */
export function createApp(services: Services): ComponentType {
  const context = { services, stores: createStores(services) };
  SplashScreen.preventAutoHideAsync();

  return function App(): ReactElement {
    return (
      <AppContext value={context}>
        <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <KeyboardHeightProvider>
                <ThemeProvider>
                  <ErrorBoundary>
                    <AppNavigationContainer>
                      <SheetHost>
                        <PlannerGate>
                          <MenuDrawer>
                            <RootNavigator />
                          </MenuDrawer>
                          <ReminderSync />
                          <StorageMaintenance />
                        </PlannerGate>
                      </SheetHost>
                      <ToastHost />
                    </AppNavigationContainer>
                  </ErrorBoundary>
                </ThemeProvider>
              </KeyboardHeightProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppContext>
    );
  };
}
