import type { ReactElement } from 'react';

import { BackupSettings } from '@/components/backup/BackupSettings';
import { IcsSettings } from '@/components/ics/IcsSettings';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { NavigationSettings } from '@/components/locations/NavigationSettings';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { ChoiceSetting } from '@/components/settings/ChoiceSetting';
import { HighlightSetting } from '@/components/settings/HighlightSetting';
import { MenuPinSettings } from '@/components/settings/MenuPinSettings';
import { WeekDaysSetting } from '@/components/settings/WeekDaysSetting';
import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { RootScreenProps } from '@/types/navigation.types';

const WEEK_START_OPTIONS = [
  { value: 1, label: 'Mon' },
  { value: 7, label: 'Sun' },
] as const;

const CLOCK_OPTIONS = [
  { value: '12', label: '12 h' },
  { value: '24', label: '24 h' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  return (
    <ScrollScreen title="Settings">
      <Section title="Calendar">
        <CardGroup>
          <WeekDaysSetting />
          <ChoiceSetting
            settingKey="weekStart"
            title="Week starts on"
            options={WEEK_START_OPTIONS}
          />
          <ChoiceSetting settingKey="clock" title="Time format" options={CLOCK_OPTIONS} />
        </CardGroup>
      </Section>
      <Section title="Highlight colors">
        <CardGroup>
          <HighlightSetting
            settingKey="highlightToday"
            title="Today"
            description="Colors today’s date and its column."
          />
          <HighlightSetting
            settingKey="highlightSelect"
            title="Selection"
            description="Colors the date or slot you choose, and outlines an event you copy or drag."
          />
          <HighlightSetting
            settingKey="highlightWeekend"
            title="Weekend"
            description="Tints Saturdays and Sundays."
          />
        </CardGroup>
      </Section>
      <MenuPinSettings />
      <Section title="Appearance">
        <CardGroup>
          <ChoiceSetting settingKey="theme" title="Theme" options={THEME_OPTIONS} />
        </CardGroup>
      </Section>
      <ReminderSettings />
      <NavigationSettings />
      <BackupSettings />
      <IcsSettings />
      <CardGroup>
        <Row
          title="About Dittoday"
          icon="info-outline"
          onPress={() => navigation.navigate('About')}
        />
      </CardGroup>
    </ScrollScreen>
  );
}
