import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * False until the component has been drawn on the screen in front, so it stays false under a screen opened by its URL.
 * For parts that read many records and needn't hold up the rest.
 */
export function useAfterPaint(): boolean {
  const [painted, setPainted] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (painted) return;
      let timer: ReturnType<typeof setTimeout> | undefined;
      // A frame's callbacks run just before it is painted, and a timer set in one runs just after.
      const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(true))));
      return () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
      };
    }, [painted]),
  );
  return painted;
}
