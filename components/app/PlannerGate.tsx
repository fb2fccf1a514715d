import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { RecoveryScreen } from '@/components/backup/RecoveryScreen';
import { useSnapshots } from '@/components/backup/useSnapshots';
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
  const listing = useSnapshots();
  const isReady = useAppFonts() && loadStatus !== 'loading' && listing.status !== 'loading';

  useEffect(() => {
    loadPlanner();
  }, [loadPlanner]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (loadStatus === 'loaded') return children;
  // Android deletes a database that it cannot open; only a snapshot tells that from a new install.
  const isFreshInstall =
    loadStatus === 'empty' && listing.status === 'loaded' && listing.snapshots.length === 0;
  return isFreshInstall ? children : <RecoveryScreen cause={loadStatus} />;
}
