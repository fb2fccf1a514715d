import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';

export interface Explanation {
  icon: IconName;
  color: string;
  title: string;
  text: string;
}

interface ExplanationListProps {
  explanations: readonly Explanation[];
}

/** Unlike `Row`, it never truncates its text. */
export function ExplanationList({ explanations }: ExplanationListProps): ReactElement {
  return (
    <CardGroup>
      {explanations.map(({ icon, color, title, text }) => (
        <View key={title} className="flex-row gap-3 py-3.5">
          <IconTile icon={icon} color={color} />
          <View className="flex-1 gap-0.5">
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="metadata" tone="foregroundSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </CardGroup>
  );
}
