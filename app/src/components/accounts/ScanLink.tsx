import { t } from '@fmm/core';
import { lazy, Suspense, useState } from 'react';
import { Button } from '../ui/Button';

const Viewfinder = lazy(() => import('../scan/Viewfinder'));

/** The phone's own camera would open a link in the browser, so the app reads it itself. */
export function ScanLink({ onLink }: { onLink: (link: string) => void }) {
  const [scanning, setScanning] = useState(false);
  if (!scanning) return <Button icon="qr-code" label={t('Scan a sign-in code')} onPress={() => setScanning(true)} />;
  const read = ([link = '']: string[]) => {
    setScanning(false);
    onLink(link);
  };
  return (
    <Suspense>
      <Viewfinder onCodes={read} height={240} />
    </Suspense>
  );
}
