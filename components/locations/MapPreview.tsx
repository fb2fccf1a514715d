import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAP_ZOOM } from '@/domain/locations/mapCamera';
import type { Coordinates } from '@/types/location.types';

import { LocationMap } from './LocationMap';

interface MapPreviewProps {
  pin: Coordinates;
  onPress: () => void;
}

/** A small map centered on `pin`. A button covers it, so that a drag scrolls the form. */
export function MapPreview({ pin, onPress }: MapPreviewProps): ReactElement {
  return (
    <Card className="min-h-44 overflow-hidden">
      <LocationMap pin={pin} camera={{ center: pin, zoom: MAP_ZOOM.region }}>
        <Touchable
          label="Adjust on the map"
          onPress={() => onPress()}
          className="absolute inset-0 items-end p-2"
        >
          <View className="rounded-tile border border-border bg-surface p-1.5">
            <Icon name="open-in-full" size={18} tone="foregroundSecondary" />
          </View>
        </Touchable>
      </LocationMap>
    </Card>
  );
}
