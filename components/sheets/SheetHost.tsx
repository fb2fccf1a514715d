import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useAppContext';
import { SheetIdContext } from '@/hooks/useSheet';
import { findTopSheet } from '@/stores/overlayStore';

import { SheetLayer } from './SheetLayer';

interface SheetHostProps {
  children: ReactNode;
}

/** Draws the open sheets above `children`. They are plain views, so no native modal conflicts arise. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const { overlayStore } = useStores();
  const sheets = useStore(overlayStore, (state) => state.sheets);
  const topSheet = useStore(overlayStore, findTopSheet);

  // The store outlives the tree after a render error, and when Android recreates the activity.
  useEffect(() => {
    return () => overlayStore.setState(overlayStore.getInitialState());
  }, [overlayStore]);

  return (
    <>
      <View collapsable={false} aria-hidden={topSheet !== undefined} className="flex-1">
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetIdContext key={sheet.id} value={sheet.id}>
          <SheetLayer sheet={sheet} isTop={sheet === topSheet} />
        </SheetIdContext>
      ))}
    </>
  );
}
