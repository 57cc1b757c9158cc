import { drawTo, t, type Point, type Sketch } from '@fmm/core';
import { useRef, useState } from 'react';
import { Drawing } from './Drawing';
import { DrawingSurface } from './DrawingSurface';

interface SignaturePadProps {
  drawing: string;
  onChange: (drawing: string) => void;
}

/** A stroke is its own until the pen lifts, so the form around it isn't checked and drawn again at every step. */
export function SignaturePad({ drawing, onChange }: SignaturePadProps) {
  const stroke = useRef<Sketch>(null);
  const [shown, setShown] = useState<string | null>(null);
  const draw = (share: Point) => {
    stroke.current = drawTo(stroke.current ?? { drawing, pen: null }, share);
    setShown(stroke.current.drawing);
  };
  const lift = () => {
    if (stroke.current) onChange(stroke.current.drawing);
    stroke.current = null;
    setShown(null);
  };
  return (
    <DrawingSurface onDraw={draw} onLift={lift}>
      <Drawing drawing={shown ?? drawing} label={t('Signature pad')} />
    </DrawingSurface>
  );
}
