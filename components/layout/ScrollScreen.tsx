import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackBar } from './BackBar';
import { Screen } from './Screen';
import { ScreenTitle } from './ScreenTitle';

/** Room under the focused field for its error message. */
const FOCUSED_FIELD_MARGIN = 40;

interface ScrollScreenProps {
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A stacked screen with a back button and scrolling content. */
export function ScrollScreen({
  title,
  subtitle,
  headerAction,
  footer,
  children,
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <BackBar action={headerAction} />
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      >
        <View className="gap-5 px-4 pb-6" style={{ marginBottom: footer ? 0 : insets.bottom }}>
          {!!title && <ScreenTitle title={title} subtitle={subtitle} />}
          {children}
        </View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            className="gap-2 bg-background px-4 pt-2 pb-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
