import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A phone gives an app only the keys that are typed into a field. */
export const useCatchTyping = (_field: RefObject<TextInput | null>): void => undefined;
