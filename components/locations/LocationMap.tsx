import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { createMapStyle } from '@/domain/locations/mapStyle';
import { useServices } from '@/hooks/useAppContext';
import { useTheme } from '@/hooks/useTheme';
import type { Coordinates } from '@/types/location.types';
import type { MapMarker, MapViewProps, OfflineMap } from '@/types/placeServices.types';

import { MapPin } from './MapPin';

interface LocationMapProps extends Pick<MapViewProps, 'camera' | 'onPress' | 'onCameraChange'> {
  pin: Coordinates | null;
  markers?: readonly MapMarker[];
  /** Controls drawn above the map once it has loaded. */
  children: ReactNode;
}

/** The offline map with its loading and failed states and its data credit. It fills its parent. */
export function LocationMap({
  pin,
  markers = [],
  children,
  ...mapProps
}: LocationMapProps): ReactElement {
  const { loadOfflineMap } = useServices();
  const { colors, scheme } = useTheme();
  const [mapState, setMapState] = useState<OfflineMap | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (mapState === 'loading') loadOfflineMap().then(setMapState, () => setMapState('failed'));
  }, [mapState, loadOfflineMap]);

  if (mapState === 'loading') {
    return (
      <View className="grow justify-center">
        <ActivityIndicator aria-label="Loading the map" color={colors.action} />
      </View>
    );
  }

  if (mapState === 'failed') {
    return (
      <View className="grow justify-center p-4">
        <Notice
          tone="warning"
          icon="map"
          message="Couldn't load the map. You can still type or paste coordinates."
          action={{ label: 'Try again', onPress: () => setMapState('loading') }}
        />
      </View>
    );
  }

  const { MapView, sources } = mapState;
  return (
    <View className="absolute inset-0">
      <MapView
        {...mapProps}
        mapStyle={createMapStyle(scheme, sources)}
        markers={pin ? [...markers, { id: 'pin', coordinates: pin, view: <MapPin /> }] : markers}
        onError={() => setMapState('failed')}
      />
      <View className="absolute bottom-1.5 left-1.5 rounded-full bg-surface/90 px-2 py-0.5">
        <AppText variant="caption" tone="foregroundSecondary" maxFontSizeMultiplier={1.2}>
          Natural Earth · GeoNames, CC BY 4.0
        </AppText>
      </View>
      {children}
    </View>
  );
}
