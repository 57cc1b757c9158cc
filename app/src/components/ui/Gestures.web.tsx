import type { ReactNode } from 'react';

// A browser closes a sheet with Escape or its button, and is spared the gesture library's download.
export const GestureRoot = ({ children }: { children: ReactNode }) => children;
export const SwipeDown = GestureRoot;
