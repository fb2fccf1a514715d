import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ClientAvatar } from '@/components/clients/ClientAvatar';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { listRecentClients } from '@/domain/templates/recentClients';
import { useToday } from '@/hooks/useClock';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import type { Client } from '@/types/client.types';

interface RecentClientRowProps {
  value: Client | undefined;
  onChange: (client: Client | undefined) => void;
}

export function RecentClientRow({ value, onChange }: RecentClientRowProps): ReactElement | null {
  const today = useToday();
  const clients = useInitialPlannerData((plannerData) => listRecentClients(plannerData, today));
  if (clients.length === 0) return null;

  return (
    <Section title="For a client">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4 -my-1"
        contentContainerClassName="items-center gap-1.5 px-4"
      >
        {clients.map((client) => {
          const isSelected = client.id === value?.id;
          return (
            <Chip
              key={client.id}
              label={client.name}
              leading={<ClientAvatar client={client} size={24} />}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? undefined : client)}
            />
          );
        })}
      </ScrollView>
    </Section>
  );
}
