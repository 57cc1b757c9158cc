import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** A phone moves the focus to a new screen by itself. */
export const useKeepFocus = (_shown: boolean): RefObject<View | null> => useRef<View>(null);
