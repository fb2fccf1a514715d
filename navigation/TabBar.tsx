import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TemplatePickerSheet } from '@/components/templates/TemplatePickerSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { useStores } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClock';
import { useSheet } from '@/hooks/useSheet';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { calendarStore } = useStores();
  const { openSheet } = useSheet();
  const today = useToday();
  const activeTab = state.routeNames[state.index];

  function openTemplatePicker(): void {
    const date = activeTab === 'Calendar' ? calendarStore.getState().focusedDate : today;
    openSheet(<TemplatePickerSheet date={date} time={null} />);
  }

  function openTab(tab: string): void {
    const target = state.routes.find((route) => route.name === tab)?.key;
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(tab);
  }

  function renderTab(sectionId: 'calendar' | 'agenda' | 'clients' | 'todos'): ReactElement {
    const { label, icon, tab } = MENU_SECTIONS[sectionId];
    const tone = tab === activeTab ? 'brand' : 'foregroundMuted';
    return (
      <Touchable
        label={label}
        role="tab"
        aria-selected={tab === activeTab}
        onPress={() => openTab(tab)}
        className="flex-1 items-center justify-center gap-1"
      >
        {tab === activeTab && (
          <View className="absolute top-0 h-0.75 w-7 rounded-b-full bg-brand" />
        )}
        <Icon name={icon} size={24} tone={tone} />
        <AppText variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      className="flex-row border-t border-border bg-surface px-1"
      style={{ height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
    >
      {renderTab('calendar')}
      {renderTab('agenda')}
      <View className="flex-1 items-center justify-center">
        <IconButton label="Add event" icon="add" variant="primary" onPress={openTemplatePicker} />
      </View>
      {renderTab('clients')}
      {renderTab('todos')}
    </View>
  );
}
