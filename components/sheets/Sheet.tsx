import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useSheetPadding } from './useSheetPadding';

interface SheetProps extends SheetHeaderProps {
  children: ReactNode;
}

/** The root of the content passed to `openSheet`. It is as tall as its content, and then scrolls. */
export function Sheet({ children, ...headerProps }: SheetProps): ReactElement {
  const padding = useSheetPadding();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-4" style={padding}>
        <SheetHeader {...headerProps} />
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
