import partition from 'lodash/partition';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';

import { ListSheet } from '@/components/sheets/ListSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { createClient } from '@/domain/clients/clientFactory';
import { searchClients } from '@/domain/clients/clientSearch';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { Client } from '@/types/client.types';
import { nameSchema } from '@/types/field.schemas';

import { ClientAvatar } from './ClientAvatar';

interface ClientOptionProps {
  client: Client;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

function ClientOption({ client, role, isSelected, onPress }: ClientOptionProps): ReactElement {
  return (
    <Card className="px-3.5">
      <Row
        title={client.name}
        subtitle={client.phone}
        role={role}
        aria-checked={isSelected}
        leading={<ClientAvatar client={client} size={38} />}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            size={24}
            tone={isSelected ? 'action' : 'borderStrong'}
          />
        }
        className="min-h-15.5"
        onPress={onPress}
      />
    </Card>
  );
}

interface ClientPickerSheetProps {
  initialIds: string[];
  isSingleChoice: boolean;
  /** Runs on every change, so dismissing the sheet loses nothing. */
  onChange: (clientIds: string[]) => void;
}

export function ClientPickerSheet({
  initialIds,
  isSingleChoice,
  onChange,
}: ClientPickerSheetProps): ReactElement {
  const { createId } = useServices();
  const { commitChanges } = usePlannerActions();
  const { closeSheet } = useSheet();
  const clients = usePlannerData((plannerData) => plannerData.clients);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [query, setQuery] = useState('');

  // `initialIds` determines the order, so that no row moves while the sheet is open.
  const listedClients = partition(searchClients(clients, query), ({ id }) =>
    initialIds.includes(id),
  ).flat();
  const typedName = query.trim();
  const isNewName =
    typedName !== '' &&
    !listedClients.some(({ name }) => name.toLowerCase() === typedName.toLowerCase());
  const nameError = isNewName ? nameSchema.safeParse(typedName).error?.issues[0]?.message : null;

  function selectClients(clientIds: string[]): void {
    setSelectedIds(clientIds);
    onChange(clientIds);
    if (isSingleChoice) closeSheet();
  }

  function toggleClient(clientId: string): void {
    selectClients(isSingleChoice ? [clientId] : xor(selectedIds, [clientId]));
  }

  /** Offers no Undo, which would leave the surrounding form with the id of a deleted client. */
  async function addClient(): Promise<void> {
    const client = createClient(createId(), typedName);
    if (await commitChanges({ clients: { put: [client] } })) toggleClient(client.id);
  }

  return (
    <ListSheet
      title={isSingleChoice ? 'Client' : 'Clients'}
      subtitle={isSingleChoice ? undefined : `${selectedIds.length} selected`}
      headerAction={
        isSingleChoice ? undefined : (
          <Button label="Done" size="pill" className="min-w-20" onPress={closeSheet} />
        )
      }
      header={
        <>
          <SearchField
            label="Search or add a client"
            autoCapitalize="words"
            value={query}
            onChangeText={setQuery}
            errorMessage={nameError}
          />
          {isNewName && !nameError && (
            <Button
              label={`Add “${typedName}”`}
              icon="person-add-alt"
              variant="dashed"
              size="compact"
              onPress={addClient}
            />
          )}
          {isSingleChoice && initialIds.length > 0 && typedName === '' && (
            <Button
              label="No client"
              icon="link-off"
              variant="neutral"
              size="compact"
              onPress={() => selectClients([])}
            />
          )}
        </>
      }
      items={listedClients}
      renderItem={(client) => (
        <ClientOption
          client={client}
          role={isSingleChoice ? 'radio' : 'checkbox'}
          isSelected={selectedIds.includes(client.id)}
          onPress={() => toggleClient(client.id)}
        />
      )}
      footer={
        clients.isEmpty() && typedName === '' ? (
          <EmptyState
            icon={MENU_SECTIONS.clients.icon}
            color={MENU_SECTIONS.clients.color}
            title="No clients yet"
            message="Type a name to add your first client."
          />
        ) : null
      }
    />
  );
}
