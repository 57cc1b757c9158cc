import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { problemWith } from '../values/check';
import { drawTo, signatureField, signatureHtml, type Sketch } from './signature';

const problem = (drawing: unknown) => problemWith(signatureField, { name: 'Ana', drawing });

describe('a signature', () => {
  it('is valid whatever is drawn, off the pad or without end', () => {
    const share = fc.double({ min: -3, max: 3, noNaN: true });
    const moves = fc.array(fc.tuple(share, share, fc.boolean()), { minLength: 1, maxLength: 3000, size: 'max' });
    fc.assert(
      fc.property(moves, (points) => {
        let sketch: Sketch = { drawing: '', pen: null };
        for (const [x, y, lifted] of points) sketch = drawTo(lifted ? { ...sketch, pen: null } : sketch, { x, y });
        expect(problem(sketch.drawing)).toBeNull();
      }),
      { seed: 17, numRuns: 20 },
    );
  });

  it('keeps only the steps that can be seen', () => {
    const points = [0.1, 0.101, 0.102, 0.2].map((x) => ({ x, y: 0.5 }));
    expect(points.reduce<Sketch>(drawTo, { drawing: '', pen: null }).drawing).toBe('M60 130l0 0 60 0');
  });

  it.each(['', 'M1 1l0 0"/><script>', 'M1 1l0 0 2', 'M1 1l0 0\n', 'data:image/png;base64,AAAA', 'M1 1l0 0 1e9 1', 7])(
    'is never %j',
    (drawing) => expect(problem(drawing)).not.toBeNull(),
  );

  it('says plainly why it is refused', () => expect(problem('M1')?.code).toBe('signature.notDrawing'));

  it('prints a typed name as text', () => {
    expect(problem(null)).toBeNull();
    expect(signatureHtml({ name: '<b>Ana', drawing: null }).markup).toContain('&lt;b&gt;Ana');
  });
});
