import { formatNumber, t } from '@fmm/core';
import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import Supercluster from 'supercluster';
import { useMapTiles } from '../../hooks/fleet/useMapTiles';
import { radius, TARGET, usePalette, type Palette } from '../../theme';
import { Text } from '../ui/Text';
import { boundsOf, MAP_HEIGHT, type MapPoint, type MapProps } from './map-points';

const MAX_ZOOM = 18;
const MOST_IN_POPUP = 5;

// Leaflet takes a string as HTML, so people's words are handed to it as elements.
function textElement(text: string, style: Partial<CSSStyleDeclaration> = {}): HTMLElement {
  const element = Object.assign(document.createElement('div'), { textContent: text });
  Object.assign(element.style, style);
  return element;
}

function pin(count: number, { tones, onSolid, raisedShadow }: Palette): L.DivIcon {
  const html = textElement(count > 1 ? formatNumber(count) : '', {
    display: 'grid',
    placeItems: 'center',
    position: 'absolute',
    inset: count > 1 ? '0' : '11px',
    borderRadius: '50%',
    border: '3px solid',
    borderColor: onSolid,
    background: tones.blue.solid,
    boxShadow: raisedShadow,
    color: onSolid,
    font: '700 13px system-ui, sans-serif',
  });
  return L.divIcon({ html, className: '', iconSize: [TARGET, TARGET] });
}

function popup(points: readonly MapPoint[], count: number): HTMLElement {
  const lines = points.map(({ title, detail }) => `${title}\n${detail}`);
  const more = count > points.length ? [t('and {count, number} more', { count: count - points.length })] : [];
  return textElement([...lines, ...more].join('\n\n'), { whiteSpace: 'pre-line' });
}

/** Keeps the markers in view clustered for the zoom, until the function that it gives is called. */
function showClusters(map: L.Map, points: readonly MapPoint[], palette: Palette): () => void {
  const index = new Supercluster<MapPoint>({ maxZoom: MAX_ZOOM, radius: 64, extent: 256 }).load(
    points.map((point) => ({
      // eslint-disable-next-line no-restricted-syntax -- GeoJSON
      type: 'Feature',
      properties: point,
      // eslint-disable-next-line no-restricted-syntax -- GeoJSON
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    })),
  );
  const layer = L.layerGroup().addTo(map);
  const draw = () => {
    const view = map.getBounds().pad(0.2);
    const box: [number, number, number, number] = [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()];
    layer.clearLayers();
    for (const { geometry, properties: found } of index.getClusters(box, map.getZoom())) {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const count = 'cluster' in found ? found.point_count : 1;
      const open = () => {
        const zoom = 'cluster' in found ? index.getClusterExpansionZoom(found.cluster_id) : Infinity;
        if (zoom <= MAX_ZOOM) return map.setView([lat, lng], zoom);
        const here =
          'cluster' in found
            ? index.getLeaves(found.cluster_id, MOST_IN_POPUP).map((leaf) => leaf.properties)
            : [found];
        return map.openPopup(popup(here, count), [lat, lng]);
      };
      L.marker([lat, lng], {
        icon: pin(count, palette),
        title: 'cluster' in found ? t('{count, plural, one {# location} other {# locations}}', { count }) : found.title,
      })
        .on('click', open)
        // eslint-disable-next-line no-restricted-syntax -- a key's name
        .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && open())
        .addTo(layer);
    }
  };
  draw();
  map.on('moveend', draw);
  return () => {
    map.off('moveend', draw);
    layer.remove();
  };
}

export default function ClusteredMap({ points }: MapProps) {
  const palette = usePalette();
  const { mapTileUrl, mapAttribution } = useMapTiles();
  const ground = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();

  const firstView = useEffectEvent(() => {
    const { south, west, north, east } = boundsOf(points);
    return L.latLngBounds([south, west], [north, east]);
  });
  useEffect(() => {
    if (!ground.current) return undefined;
    // A zoom animation that ends after its map has been removed throws.
    const made = L.map(ground.current, {
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      zoomControl: false,
      zoomAnimation: false,
    });
    made.fitBounds(firstView(), { padding: [TARGET, TARGET], maxZoom: 15 });
    L.control.zoom({ zoomInTitle: t('Zoom in'), zoomOutTitle: t('Zoom out') }).addTo(made);
    L.control.scale({ imperial: false }).addTo(made);
    setMap(made);
    return () => void made.remove();
  }, []);
  useEffect(() => map && showClusters(map, points, palette), [map, points, palette]);
  useEffect(() => {
    const tiles = map && mapTileUrl ? L.tileLayer(mapTileUrl, { referrerPolicy: 'origin' }).addTo(map) : undefined;
    return () => void tiles?.remove();
  }, [map, mapTileUrl]);

  const plain = String.raw`radial-gradient(${palette.inputBorder} 1px, transparent 1px) 0 0 / 24px 24px ${palette.tones.blue.tint}`;
  return (
    <>
      <div
        ref={ground}
        role="region"
        aria-label={t('Map of recorded locations')}
        style={{ height: MAP_HEIGHT, flexShrink: 0, zIndex: 0, borderRadius: radius.card, background: plain }}
      />
      <Text variant="small" tone="secondary">
        {mapTileUrl ? mapAttribution : t('Streets show when you are online and the server has a map set up.')}
      </Text>
    </>
  );
}
