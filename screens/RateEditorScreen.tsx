import type { ReactElement } from 'react';

import { useRecordForm } from '@/components/forms/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { useDialogs } from '@/components/sheets/useDialogs';
import { RateFields } from '@/components/statements/RateFields';
import {
  createRateFormSchema,
  createRateFormValues,
  type RateFormValues,
  toClientRate,
} from '@/domain/statements/rateForm';
import {
  deleteRate,
  findRate,
  findRatesError,
  omitRate,
  saveRate,
} from '@/domain/statements/rates';
import { formatRate } from '@/domain/statements/rateText';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';
import type { Client } from '@/types/client.types';
import type { RootScreenProps } from '@/types/navigation.types';
import type { PlannerData } from '@/types/planner.types';

function getClient({ clients }: PlannerData, clientId: string): Client {
  const client = clients.get(clientId);
  if (!client) throw new RangeError(`clientId must identify a stored client, received ${clientId}`);
  return client;
}

export function RateEditorScreen({ route }: RootScreenProps<'RateEditor'>): ReactElement {
  const { clientId, fromDate } = route.params;
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { confirmAction } = useDialogs();
  const { showToast } = useToast();

  const client = useInitialPlannerData((plannerData) => getClient(plannerData, clientId));
  const isNewRate = client.rates.every((rate) => rate.fromDate !== fromDate);
  const form = useRecordForm(createRateFormSchema(client, fromDate), () =>
    createRateFormValues(getPlannerData(), client, fromDate),
  );

  function handleSave(values: RateFormValues): Promise<boolean> {
    const rate = toClientRate(values);
    return commitChanges(saveRate(client, fromDate, rate), `Rate saved · ${formatRate(rate)}`);
  }

  async function handleDelete(): Promise<boolean> {
    const otherRates = omitRate(client.rates, fromDate);
    const errorMessage = findRatesError(client, otherRates);
    if (errorMessage) {
      showToast({ message: errorMessage, tone: 'error' });
      return false;
    }
    const previousRate = findRate(otherRates, fromDate);
    const isConfirmed = await confirmAction({
      title: 'Delete this rate?',
      message: previousRate
        ? `Its visits will be charged ${formatRate(previousRate)} instead.`
        : 'Its visits will no longer be charged.',
      confirmLabel: 'Delete rate',
    });
    return isConfirmed && commitChanges(deleteRate(client, fromDate), 'Rate deleted');
  }

  return (
    <EditorScreen
      title={isNewRate ? 'New rate' : 'Edit rate'}
      subtitle={client.name}
      form={form}
      saveLabel="Save rate"
      onSave={handleSave}
      deleteAction={isNewRate ? undefined : { label: 'Delete rate', onPress: handleDelete }}
    >
      <RateFields isNewRate={isNewRate} />
    </EditorScreen>
  );
}
