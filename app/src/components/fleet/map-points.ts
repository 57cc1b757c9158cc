export interface MapPoint {
  id: string;
  lat: number;
  lng: number;
  title: string;
  detail: string;
}

export interface MapProps {
  /** At least one. */
  points: readonly MapPoint[];
}

export const MAP_HEIGHT = 420;

export function boundsOf(points: readonly MapPoint[]): Record<'south' | 'west' | 'north' | 'east', number> {
  return points.reduce(
    ({ south, west, north, east }, { lat, lng }) => ({
      south: Math.min(south, lat),
      west: Math.min(west, lng),
      north: Math.max(north, lat),
      east: Math.max(east, lng),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}
