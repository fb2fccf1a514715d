import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { useDialogs } from '@/components/sheets/useDialogs';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { EVENT_COLORS } from '@/constants/palette';
import { createEmptyRecords } from '@/domain/planner/plannerData';
import { useServices } from '@/hooks/useAppContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';

import { replaceLostData } from './operations/replaceData';
import { ReplacementButtons } from './ReplacementButtons';
import { ReplacementContent } from './ReplacementContent';
import { SOURCE_TEXT } from './replacementText';
import { SnapshotList } from './SnapshotList';
import { useReplacementFlow } from './useReplacementFlow';

const CAUSE_DESCRIPTIONS = {
  unreadable: {
    icon: 'error-outline',
    color: EVENT_COLORS.red,
    title: "Couldn't open your planner",
    message: 'Nothing was changed or deleted. Try again, or bring your data back from a copy.',
  },
  empty: {
    icon: 'search-off',
    color: EVENT_COLORS.amber,
    title: 'Your planner is missing',
    message: "The phone's storage came up empty, but a snapshot can bring your data back.",
  },
  newerFormat: {
    icon: 'system-update',
    color: EVENT_COLORS.blue,
    title: 'Update Dittoday',
    message:
      'A newer version of the app saved your planner. Your data is untouched and opens again after you update.',
  },
} satisfies Record<string, EmptyStateProps>;

interface RecoveryScreenProps {
  cause: keyof typeof CAUSE_DESCRIPTIONS;
}

/** Replaces the app after a failed load. It writes nothing until the user confirms a choice. */
export function RecoveryScreen({ cause }: RecoveryScreenProps): ReactElement {
  const services = useServices();
  const actions = usePlannerActions();
  const insets = useSafeAreaInsets();
  const { confirmAction } = useDialogs();
  const { showToast } = useToast();
  const flow = useReplacementFlow(({ source }) =>
    showToast({ message: SOURCE_TEXT[source].successMessage, tone: 'success' }),
  );
  const stepName = flow.step.name;
  // Data in a newer format is intact, so nothing may replace it.
  const canReplace = cause !== 'newerFormat';

  useHardwareBack(stepName === 'reading' || stepName === 'reviewing', flow.cancelReplacement);

  async function startEmptyPlanner(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Start with an empty planner?',
      message: "Whatever couldn't be opened is deleted for good. Your snapshots stay in Settings.",
      confirmLabel: 'Start empty',
    });
    if (!isConfirmed) return;
    await replaceLostData(services, actions, createEmptyRecords()).catch(() =>
      showToast({ message: "Couldn't save", tone: 'error' }),
    );
  }

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <View className="gap-5 p-4">
          {stepName !== 'choosing' && <ScreenTitle title="Recover your planner" />}
          <ReplacementContent flow={flow}>
            <View className="-my-5">
              <EmptyState {...CAUSE_DESCRIPTIONS[cause]} />
            </View>
            {canReplace && <SnapshotList onSelect={flow.chooseSnapshot} />}
            <View className="gap-2">
              <Button
                label="Try again"
                variant={cause === 'unreadable' ? 'primary' : 'outline'}
                onPress={actions.loadPlanner}
              />
              {canReplace && (
                <>
                  <Button label="Import a backup" variant="outline" onPress={flow.chooseBackup} />
                  <Button
                    label="Start with an empty planner"
                    variant="plainDanger"
                    size="compact"
                    onPress={startEmptyPlanner}
                  />
                </>
              )}
            </View>
          </ReplacementContent>
        </View>
      </ScrollView>
      <View className="px-4 pt-2 pb-3" style={{ marginBottom: insets.bottom }}>
        <ReplacementButtons flow={flow} />
      </View>
    </Screen>
  );
}
