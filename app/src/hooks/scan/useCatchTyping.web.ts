import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type RefObject } from 'react';
import type { TextInput } from 'react-native';

const TAKES_KEYS = 'input, textarea, select, [aria-modal="true"]';

/** Sends what is typed outside any field into this one. A hand scanner's Enter would otherwise press the last button again. */
export function useCatchTyping(field: RefObject<TextInput | null>): void {
  useFocusEffect(
    useCallback(() => {
      const divert = ({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent) => {
        const isText = /^\S$/u.test(key) && !ctrlKey && !metaKey && !altKey;
        if (isText && !(target as Element).closest(TAKES_KEYS)) field.current?.focus();
      };
      addEventListener('keydown', divert, true);
      return () => removeEventListener('keydown', divert, true);
    }, [field]),
  );
}
