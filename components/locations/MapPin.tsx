import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { useTheme } from '@/hooks/useTheme';

/** The position being edited. The end of its stem marks the point. */
export function MapPin(): ReactElement {
  return (
    <View accessible role="img" aria-label="Pin" collapsable={false} className="items-center">
      <View className="size-8 items-center justify-center rounded-full border-2 border-surface bg-action">
        <View className="size-2.5 rounded-full bg-surface" />
      </View>
      <View className="-mt-0.5 h-3.5 w-0.75 rounded-b-full bg-action" />
    </View>
  );
}

interface SavedLocationPinProps {
  name: string;
}

/** A view and not a map label, because the bundled glyphs do not cover every script. */
export function SavedLocationPin({ name }: SavedLocationPinProps): ReactElement {
  const { solid, soft, text } = useTheme().getShades(MENU_SECTIONS.locations.color);
  return (
    <View collapsable={false} className="items-center">
      <View
        className="max-w-32 rounded-full border px-2 py-0.5"
        style={{ backgroundColor: soft, borderColor: solid }}
      >
        <AppText variant="tag" color={text} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </AppText>
      </View>
      <View className="h-2 w-0.5 rounded-b-full" style={{ backgroundColor: solid }} />
    </View>
  );
}
