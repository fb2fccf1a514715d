import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatInitials, getAvatarColor } from '@/domain/clients/clientAvatar';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import { useTheme } from '@/hooks/useTheme';
import type { Client } from '@/types/client.types';

interface ClientAvatarProps {
  client: Pick<Client, 'id' | 'name' | 'photoUri'>;
  size: number;
}

/** The photo covers the initials, which therefore remain for a missing or unreadable file. */
export function ClientAvatar({ client, size }: ClientAvatarProps): ReactElement {
  const { soft, text } = useTheme().getShades(getAvatarColor(client.id));
  const photoUrl = useMediaUrl(client.photoUri);
  const initials = formatInitials(client.name);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: soft }}
    >
      {initials ? (
        <AppText
          variant="rowTitle"
          color={text}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.55} color={text} />
      )}
      {!!photoUrl && (
        <Image
          testID="client-photo"
          accessibilityLabel={client.name}
          source={{ uri: photoUrl }}
          // A copy in the disk cache would survive "Erase all data".
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
