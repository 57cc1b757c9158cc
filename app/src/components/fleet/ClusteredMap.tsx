import { t } from '@fmm/core';
import { Platform, View } from 'react-native';
import MapView from 'react-native-map-clustering';
import { Marker } from 'react-native-maps';
import { radius, usePalette } from '../../theme';
import { Callout } from '../ui/Callout';
import { boundsOf, MAP_HEIGHT, type MapProps } from './map-points';

const MARGIN = 1.4;
const SMALLEST_SPAN = 0.01;
// Each point is a React element before it is clustered, so a phone takes only the newest.
const MOST_POINTS = 2000;

export default function ClusteredMap({ points }: MapProps) {
  const { tones, onSolid, dark } = usePalette();
  // Google's map crashes an Android build that has no key.
  if (Platform.OS === 'android' && !process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY) {
    return <Callout>{t('This build of the app has no map, so the locations are listed below.')}</Callout>;
  }
  const shown = points.slice(0, MOST_POINTS);
  const { south, west, north, east } = boundsOf(shown);
  return (
    <>
      <View style={{ height: MAP_HEIGHT, borderRadius: radius.card, overflow: 'hidden' }}>
        <MapView
          style={{ flex: 1 }}
          userInterfaceStyle={dark ? 'dark' : 'light'}
          toolbarEnabled={false}
          // A layout animation reorders the adding and removing of markers, which iOS's map tracks by index.
          animationEnabled={false}
          clusterColor={tones.blue.solid}
          clusterTextColor={onSolid}
          initialRegion={{
            latitude: (south + north) / 2,
            longitude: (west + east) / 2,
            latitudeDelta: Math.min((north - south) * MARGIN + SMALLEST_SPAN, 170),
            longitudeDelta: Math.min((east - west) * MARGIN + SMALLEST_SPAN, 350),
          }}
        >
          {shown.map(({ id, lat, lng, title, detail }) => (
            <Marker key={id} coordinate={{ latitude: lat, longitude: lng }} title={title} description={detail} />
          ))}
        </MapView>
      </View>
      {points.length > shown.length && (
        <Callout>{t('The map shows the newest {limit, number} locations.', { limit: MOST_POINTS })}</Callout>
      )}
    </>
  );
}
