import { createContext } from 'react';

/** Opens the one search. There is none until someone is signed in. */
export const OpenSearch = createContext<(() => void) | null>(null);
