import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useTimeZoneReload } from '@/hooks/useTimeZoneReload';
import { CalendarScreen } from '@/screens/CalendarScreen';
import type { TabParamList } from '@/types/navigation.types';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useTimeZoneReload();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen
        name="Agenda"
        getComponent={() => require('@/screens/AgendaScreen').AgendaScreen}
      />
      <Tab.Screen
        name="Clients"
        getComponent={() => require('@/screens/ClientsScreen').ClientsScreen}
      />
      <Tab.Screen name="Todos" getComponent={() => require('@/screens/TodosScreen').TodosScreen} />
    </Tab.Navigator>
  );
}
