import type { Membership } from '@fmm/core';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { SessionKeeper, type SessionState } from '../services/session-keeper';
import { finishStart } from '../services/start';
import { useRequired } from './required';

const KeeperContext = createContext<SessionKeeper | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const [keeper] = useState(() => new SessionKeeper());
  useEffect(() => {
    void keeper.start().finally(finishStart);
    return () => void keeper.stop();
  }, [keeper]);
  return <KeeperContext value={keeper}>{children}</KeeperContext>;
}

export interface SessionControls {
  begin(server: string, reply: Membership & { token: string }): Promise<void>;
  join(membership: Membership): Promise<void>;
  signOut(): Promise<void>;
}

export function useSession(): SessionState & { controls: SessionControls } {
  const keeper = useRequired(KeeperContext);
  return { ...useSyncExternalStore(keeper.subscribe, () => keeper.state), controls: keeper };
}
