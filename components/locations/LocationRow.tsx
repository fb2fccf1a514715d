import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SwipeCard } from '@/components/ui/SwipeCard';
import { formatLocationDetail } from '@/domain/locations/locationText';
import { useTheme } from '@/hooks/useTheme';
import type { SavedLocation } from '@/types/location.types';

import { LocationIcon } from './LocationIcon';
import { NavigateButton } from './NavigateButton';
import { useLocationDeletion } from './useLocationDeletion';

interface LocationRowProps {
  location: SavedLocation;
}

export function LocationRow({ location }: LocationRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const deleteLocation = useLocationDeletion();
  const { id, name } = location;

  return (
    <SwipeCard
      recordId={id}
      title={name}
      actions={[
        {
          label: 'Delete',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => deleteLocation(location),
        },
      ]}
    >
      {(triggerProps) => (
        <View className="-mr-2 flex-row items-center">
          <Row
            {...triggerProps}
            title={name}
            subtitle={formatLocationDetail(location)}
            leading={<LocationIcon hasCoordinates={location.lat !== null} />}
            trailing={null}
            className="min-h-15.5 flex-1"
            onPress={() => navigation.navigate('LocationEditor', { locationId: id })}
          />
          <NavigateButton locationId={id} color={colors.action} />
        </View>
      )}
    </SwipeCard>
  );
}
