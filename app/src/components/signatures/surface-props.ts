import type { Point } from '@fmm/core';
import type { ReactNode } from 'react';

export interface DrawingSurfaceProps {
  /** The pen is down at this point, in shares of the surface's width and height. */
  onDraw: (share: Point) => void;
  onLift: () => void;
  children: ReactNode;
}
