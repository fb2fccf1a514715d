import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClientAvatar } from '@/components/clients/ClientAvatar';
import { IconTile } from '@/components/ui/IconTile';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { findRecord } from '@/domain/planner/plannerData';
import { usePlannerData } from '@/hooks/usePlanner';

const AVATAR_SIZE = 40;

interface BirthdayAvatarProps {
  clientId: string | null;
}

/** The linked client's avatar, or else a cake. */
export function BirthdayAvatar({ clientId }: BirthdayAvatarProps): ReactElement {
  const client = usePlannerData(({ clients }) => findRecord(clients, clientId));
  if (client) return <ClientAvatar client={client} size={AVATAR_SIZE} />;
  const { icon, color } = MENU_SECTIONS.birthdays;
  return (
    <View className="overflow-hidden rounded-full">
      <IconTile icon={icon} color={color} size={AVATAR_SIZE} />
    </View>
  );
}
