export interface Position {
  lat: number;
  lng: number;
}

/** In a garage a fix may never come. */
export const PATIENCE_MS = 8000;
