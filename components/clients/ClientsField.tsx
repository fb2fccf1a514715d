import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Row } from '@/components/ui/Row';
import { findRecords } from '@/domain/planner/plannerData';
import { usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';

import { ClientPickerSheet } from './ClientPickerSheet';

interface ClientsFieldProps {
  value: string[];
  onChange: (clientIds: string[]) => void;
  isSingleChoice?: boolean;
}

/** A row of a `CardGroup`, titled "Clients" ("Client" for a single choice), that opens the client picker. */
export function ClientsField({
  value,
  onChange,
  isSingleChoice = false,
}: ClientsFieldProps): ReactElement {
  const { openSheet } = useSheet();
  const clients = usePlannerData((plannerData) => plannerData.clients);
  const selectedClients = findRecords(clients, value);

  function openPicker(): void {
    openSheet(
      <ClientPickerSheet
        initialIds={selectedClients.map(({ id }) => id)}
        isSingleChoice={isSingleChoice}
        onChange={onChange}
      />,
      () => Keyboard.dismiss(),
    );
  }

  return (
    <Row
      icon={isSingleChoice ? 'person' : 'people-alt'}
      title={isSingleChoice ? 'Client' : 'Clients'}
      value={selectedClients.map(({ name }) => name).join(', ') || 'None'}
      onPress={openPicker}
    />
  );
}
