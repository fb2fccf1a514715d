import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/app/AppLogo';
import { BackupHint } from '@/components/backup/BackupHint';
import { AppText } from '@/components/ui/AppText';
import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { MENU_SECTION_IDS, MENU_SECTIONS, type MenuSectionId } from '@/constants/menuSections';
import { useSetting } from '@/hooks/usePlanner';
import { useTabNavigation } from '@/hooks/useTabNavigation';

import { MenuRow } from './MenuRow';

interface MainMenuProps {
  onClose: () => void;
}

export function MainMenu({ onClose }: MainMenuProps): ReactElement {
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const insets = useSafeAreaInsets();
  const pinnedIds = useSetting('pinnedMenu');
  const otherIds = MENU_SECTION_IDS.filter((sectionId) => !pinnedIds.includes(sectionId));

  function openSection(sectionId: MenuSectionId): void {
    const section = MENU_SECTIONS[sectionId];
    onClose();
    if ('tab' in section) openTab(section.tab);
    else navigation.navigate(section.route);
  }

  function openSettings(): void {
    onClose();
    navigation.navigate('Settings');
  }

  function renderSection(sectionId: MenuSectionId): ReactElement {
    return <MenuRow key={sectionId} sectionId={sectionId} onPress={() => openSection(sectionId)} />;
  }

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerClassName="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          <AppLogo size={48} />
          <View className="flex-1">
            <AppText role="heading" variant="sheetTitle">
              Dittoday
            </AppText>
            <AppText variant="metadata" tone="foregroundMuted">
              No account. No tracking.
            </AppText>
          </View>
        </View>
        {pinnedIds.length > 0 && (
          <Section title="Pinned">
            <CardGroup>{pinnedIds.map(renderSection)}</CardGroup>
          </Section>
        )}
        <Section title={pinnedIds.length > 0 ? 'More' : 'Go to'}>
          <CardGroup>{otherIds.map(renderSection)}</CardGroup>
        </Section>
      </ScrollView>
      <View className="mx-4 border-t border-border py-1">
        <BackupHint onNavigate={onClose} />
        <Row role="link" title="Settings" icon="settings" trailing={null} onPress={openSettings} />
      </View>
    </View>
  );
}
