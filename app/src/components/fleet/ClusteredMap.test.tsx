import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import ClusteredMap from './ClusteredMap';

// The map itself is native. The clustering library runs as it is, on top of plain views.
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View {...props} testID="map" />,
    Marker: (props) => <View {...props} testID="marker" />,
    Polyline: () => null,
  };
});

const points = [52, 52.00001, 52.00002, 52.5].map((lat, at) => ({
  id: `${at}`,
  lat,
  lng: -1,
  title: 'VAN-1',
  detail: '',
}));

afterEach(() => delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);

test('places close together show as one numbered cluster', () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'a key';
  render(<ClusteredMap points={points} />);
  expect(screen.getAllByTestId('marker')).toHaveLength(2);
  expect(screen.getByText('3')).toBeOnTheScreen();
});

test('without a Google Maps key, only Android goes without its map', async () => {
  render(<ClusteredMap points={points} />);
  await act(async () => undefined);
  const android = Platform.OS === 'android';
  expect(screen.queryAllByTestId('map')).toHaveLength(android ? 0 : 1);
  expect(screen.queryAllByText(/has no map/)).toHaveLength(android ? 1 : 0);
});
