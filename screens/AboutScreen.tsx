import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import appConfig from '@/app.json';
import { AppLogo } from '@/components/app/AppLogo';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { CardGroup } from '@/components/ui/Card';
import { type Explanation, ExplanationList } from '@/components/ui/ExplanationList';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { EVENT_COLORS } from '@/constants/palette';

const PRIVACY_STATEMENT: Explanation[] = [
  {
    icon: 'smartphone',
    color: EVENT_COLORS.blue,
    title: 'Your planner stays on this phone',
    text: 'Dittoday has no account and no server. We never see your events, clients, photos or voice notes.',
  },
  {
    icon: 'visibility-off',
    color: EVENT_COLORS.green,
    title: 'Nothing is collected',
    text: 'There are no ads, no analytics and no crash reports.',
  },
  {
    icon: 'ios-share',
    color: EVENT_COLORS.violet,
    title: 'You decide what leaves',
    text: 'Only what you share, a place you navigate to, a number you call or text, and what you type into an online place search. On an iPhone, your own device backup includes your planner.',
  },
];

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <View className="items-center">
        <AppLogo size={80} />
        <AppText role="heading" variant="pageTitle" className="mt-3">
          {appConfig.expo.name}
        </AppText>
        <AppText variant="metadata" tone="foregroundMuted">
          {`Version ${appConfig.expo.version}`}
        </AppText>
      </View>
      <Section title="Privacy">
        <ExplanationList explanations={PRIVACY_STATEMENT} />
      </Section>
      <CardGroup>
        <Row
          title="Third-party notices"
          icon="description"
          onPress={() => navigation.navigate('Notices')}
        />
      </CardGroup>
    </ScrollScreen>
  );
}
