import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';

import { ClientRow } from '@/components/clients/ClientRow';
import { RecordList } from '@/components/layout/RecordList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { searchClients } from '@/domain/clients/clientSearch';
import { usePlannerData } from '@/hooks/usePlanner';
import { formatCount } from '@/utils/text';

const { icon, color } = MENU_SECTIONS.clients;

export function ClientsScreen(): ReactElement {
  const navigation = useNavigation();
  const clients = usePlannerData((plannerData) => plannerData.clients);
  const [query, setQuery] = useState('');
  const listedClients = searchClients(clients, useDeferredValue(query));
  const addAction = {
    label: 'New client',
    icon: 'person-add-alt',
    onPress: () => navigation.navigate('ClientEditor', {}),
  } as const;

  if (clients.isEmpty()) {
    return (
      <Screen>
        <TabHeader overline="No one yet" title="Clients" />
        <EmptyState
          icon={icon}
          color={color}
          title="Add your first client"
          message="Keep their number, notes and visits in one place."
          action={addAction}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader overline={formatCount(clients.size, 'person', 'people')} title="Clients">
        <IconButton {...addAction} />
      </TabHeader>
      <RecordList
        items={listedClients}
        renderItem={(client) => <ClientRow client={client} />}
        header={
          <SearchField
            label="Search clients"
            value={query}
            onChangeText={setQuery}
            className="pt-1 pb-3"
          />
        }
        footer={
          listedClients.length === 0 ? (
            <EmptyState
              icon="search-off"
              color={color}
              title="No clients found"
              message="Search by name, number or note."
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
