import union from 'lodash/union';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ClientAvatar } from '@/components/clients/ClientAvatar';
import { ClientPickerSheet } from '@/components/clients/ClientPickerSheet';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { findRecords } from '@/domain/planner/plannerData';
import { listRecentClientIds } from '@/domain/templates/recentClients';
import { useToday } from '@/hooks/useClock';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { CalendarSlot } from '@/types/calendar.types';

interface RecentClientRowProps {
  slot: CalendarSlot;
  selectedId: string | undefined;
  onChange: (clientId: string | undefined) => void;
}

export function RecentClientRow({
  slot,
  selectedId,
  onChange,
}: RecentClientRowProps): ReactElement | null {
  const { openSheet } = useSheet();
  const { getPlannerData } = usePlannerActions();
  const today = useToday();
  const clients = usePlannerData((plannerData) => plannerData.clients);
  const [listedIds, setListedIds] = useState(() =>
    listRecentClientIds(getPlannerData(), slot, today),
  );

  /** The client moves to the start of the row, which is the part in view. */
  function selectFoundClient(clientIds: string[]): void {
    setListedIds(union(clientIds, listedIds));
    onChange(clientIds[0]);
  }

  if (clients.isEmpty()) return null;
  return (
    <Section title="For a client">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="items-center gap-1.5 px-4"
      >
        <IconButton
          label="Find or add a client"
          icon="person-search"
          variant="tinted"
          isRound
          onPress={() =>
            openSheet(
              <ClientPickerSheet initialIds={[]} isSingleChoice onChange={selectFoundClient} />,
            )
          }
        />
        {findRecords(clients, listedIds).map((client) => (
          <View key={client.id} className="max-w-64">
            <Chip
              label={client.name}
              leading={<ClientAvatar client={client} size={24} />}
              isSelected={client.id === selectedId}
              onPress={() => onChange(client.id === selectedId ? undefined : client.id)}
            />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}
