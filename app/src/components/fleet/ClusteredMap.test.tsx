import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LayoutAnimation, Platform } from 'react-native';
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

test('zooming in splits a cluster, with no layout animation', () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'a key';
  const animate = jest.spyOn(LayoutAnimation, 'configureNext');
  render(<ClusteredMap points={[52, 52.005, 52.5].map((lat, at) => ({ ...points[at], lat }))} />);
  expect(screen.getByText('2')).toBeOnTheScreen();
  const street = { latitude: 52.0025, longitude: -1, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', street);
  expect(screen.queryByText('2')).toBeNull();
  expect(screen.getAllByTestId('marker')).toHaveLength(2);
  expect(animate).not.toHaveBeenCalled();
});
