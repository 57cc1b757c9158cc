import { t } from '@fmm/core';
import type { ReactNode } from 'react';
import { useWholeCopy } from '../../hooks/sync/useWholeCopy';
import { Loading } from '../ui/Loading';
import { Screen } from './Screen';

/** Lies around every screen but Home, so that none of them reads a part of the records as if it were all. */
export function WholeCopy({ children }: { children: ReactNode }) {
  if (useWholeCopy()) return children;
  return (
    <Screen>
      <Loading message={t('Opening your records…')} />
    </Screen>
  );
}
