import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { NativeMapView } from '@/services/places/NativeMapView';

const mockJumpTo = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { Component } = require('react');
  class Camera extends Component {
    jumpTo(options) {
      mockJumpTo(options);
    }
    render() {
      return null;
    }
  }
  return { Map: 'MapLibreMap', Marker: 'MapLibreMarker', Camera };
});

const camera = { center: { lat: 52.5, lng: 13.4 }, zoom: 10 };

function renderMap(props = {}) {
  render(<NativeMapView camera={camera} markers={[]} {...props} />);
}

it('reports a press with the latitude and longitude in their fields', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireEvent(screen.root, 'press', { nativeEvent: { lngLat: [4.8, 45.7] } });

  expect(onPress).toHaveBeenCalledWith({ lat: 45.7, lng: 4.8 });
});

it('reports the camera after a gesture', () => {
  const onCameraChange = jest.fn();
  renderMap({ onCameraChange });

  fireEvent(screen.root, 'regionDidChange', { nativeEvent: { center: [4.8, 45.7], zoom: 6 } });

  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 45.7, lng: 4.8 }, zoom: 6 });
});

it('passes a marker to MapLibre with the longitude first', () => {
  renderMap({ markers: [{ id: 'gym', coordinates: camera.center, view: <Text>Gym</Text> }] });

  expect(screen.root.findByType('MapLibreMarker').props.lngLat).toEqual([13.4, 52.5]);
});

it('moves to a new camera', () => {
  renderMap();

  screen.rerender(
    <NativeMapView camera={{ center: { lat: 45.7, lng: 4.8 }, zoom: 6 }} markers={[]} />,
  );

  expect(mockJumpTo).toHaveBeenLastCalledWith({ center: [4.8, 45.7], zoom: 6 });
});
