import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { findRecord } from '@/domain/planner/plannerData';
import { formatCurrentRate } from '@/domain/statements/rateText';
import { useToday } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import type { Client } from '@/types/client.types';
import { joinDetails } from '@/utils/text';

import { ClientAvatar } from './ClientAvatar';

/** A longer name takes more than two lines at the size of a page title. */
const MAX_PAGE_TITLE_LENGTH = 24;

interface ClientHeaderProps {
  client: Client;
}

export function ClientHeader({ client }: ClientHeaderProps): ReactElement {
  const today = useToday();
  const location = usePlannerData(({ locations }) => findRecord(locations, client.locationId));
  const details = [joinDetails(client.phone, formatCurrentRate(client, today)), location?.name]
    .filter(Boolean)
    .join('\n');

  return (
    <View className="flex-row items-center gap-3.5">
      <ClientAvatar client={client} size={68} />
      <View className="flex-1 gap-0.5">
        <AppText
          role="heading"
          variant={client.name.length > MAX_PAGE_TITLE_LENGTH ? 'sheetTitle' : 'pageTitle'}
          maxFontSizeMultiplier={1.5}
        >
          {client.name}
        </AppText>
        {details !== '' && (
          <AppText selectable variant="metadata" tone="foregroundMuted">
            {details}
          </AppText>
        )}
      </View>
    </View>
  );
}
