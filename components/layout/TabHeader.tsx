import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useStores } from '@/hooks/useAppContext';

// `adjustsFontSizeToFit` does not scale a line height. On iOS, a frame that is rounded to just
// below it fits no font size, so the text would shrink to 4 points.
const FITTED_TEXT_STYLE = { lineHeight: undefined, includeFontPadding: false };

interface TabHeaderProps {
  overline: string;
  title: string;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress: () => void };
  /** Icon buttons before the menu button. */
  children?: ReactNode;
}

export function TabHeader({
  overline,
  title,
  titleAction,
  children,
}: TabHeaderProps): ReactElement {
  const { overlayStore } = useStores();

  function openMenu(): void {
    Keyboard.dismiss();
    overlayStore.getState().setMenuOpen(true);
  }

  const heading = (
    <>
      <AppText
        variant="overline"
        tone="foregroundMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={FITTED_TEXT_STYLE}
      >
        {overline}
      </AppText>
      <View className="mt-0.5 flex-row items-center">
        <AppText
          role="heading"
          variant="pageTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          className="shrink"
          style={FITTED_TEXT_STYLE}
        >
          {title}
        </AppText>
        {titleAction && <Icon name="expand-more" tone="foregroundMuted" />}
      </View>
    </>
  );

  return (
    <View className="flex-row items-center gap-1.5 px-4 pt-2 pb-2">
      {titleAction ? (
        <Touchable
          label={`${titleAction.label}, ${title}, ${overline}`}
          onPress={titleAction.onPress}
          className="flex-1"
        >
          {heading}
        </Touchable>
      ) : (
        <View className="flex-1">{heading}</View>
      )}
      {children}
      <IconButton label="Menu" icon="menu" onPress={openMenu} />
    </View>
  );
}
