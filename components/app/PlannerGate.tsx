import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { EVENT_COLORS } from '@/constants/palette';
import { useStores } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';

import { useAppFonts } from './useAppFonts';

interface PlannerGateProps {
  children: ReactNode;
}

/** Loads the planner, and mounts `children` only after a successful load. */
export function PlannerGate({ children }: PlannerGateProps): ReactNode {
  const loadStatus = useStore(useStores().plannerStore, (state) => state.loadStatus);
  const { loadPlanner } = usePlannerActions();
  const isReady = useAppFonts() && loadStatus !== 'loading';

  useEffect(() => {
    loadPlanner();
  }, [loadPlanner]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (loadStatus === 'loaded' || loadStatus === 'empty') return children;
  return (
    <Screen>
      <EmptyState
        icon="error-outline"
        color={EVENT_COLORS.red}
        title="Couldn't open your planner"
        message="Nothing was changed or deleted."
        action={{ label: 'Try again', onPress: loadPlanner }}
      />
    </Screen>
  );
}
