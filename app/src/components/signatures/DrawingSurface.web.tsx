import type { PointerEvent } from 'react';
import type { DrawingSurfaceProps } from './surface-props';

// Without `touchAction`, a finger would scroll the sheet.
const STYLE = { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' } as const;

export function DrawingSurface({ onDraw, onLift, children }: DrawingSurfaceProps) {
  const draw = ({ currentTarget, pointerId, clientX, clientY }: PointerEvent) => {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onDraw({ x: (clientX - left) / width, y: (clientY - top) / height });
  };
  const begin = (event: PointerEvent) => {
    if (!event.isPrimary || event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    draw(event);
  };
  const follow = (event: PointerEvent) => event.isPrimary && draw(event);
  return (
    <div style={STYLE} onPointerDown={begin} onPointerMove={follow} onLostPointerCapture={onLift}>
      {children}
    </div>
  );
}
