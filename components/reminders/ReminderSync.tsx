import { useEffect, useState } from 'react';

import { useServices, useStores } from '@/hooks/useAppContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';

import { createReminderReconciler } from './createReminderReconciler';
import { useReminderResponses } from './useReminderResponses';

/** Mounted after a successful load: reconciles notifications and handles taps on them. */
export function ReminderSync(): null {
  const services = useServices();
  const stores = useStores();
  const [reconciler] = useState(() => createReminderReconciler(services, stores));

  useReminderResponses();
  useAppStateListener('active', reconciler.reconcileLater);
  useAppStateListener('background', reconciler.reconcileNow);

  useEffect(() => {
    reconciler.reconcileLater();
    const unsubscribe = stores.plannerStore.subscribe(reconciler.reconcileLater);
    return () => {
      unsubscribe();
      reconciler.cancelTimer();
    };
  }, [reconciler, stores]);

  return null;
}
