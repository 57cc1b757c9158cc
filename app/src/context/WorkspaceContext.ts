import { createContext } from 'react';
import type { Workspace } from '../services/sync/workspace';
import { useRequired } from './required';

export const WorkspaceContext = createContext<Workspace | null>(null);
export const useWorkspace = (): Workspace => useRequired(WorkspaceContext);
