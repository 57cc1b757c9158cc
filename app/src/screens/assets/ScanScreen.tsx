import { assetByCode } from '@fmm/core';
import { useState } from 'react';
import { PageFrame } from '../../components/frames/PageFrame';
import { CodeScanner } from '../../components/scan/CodeScanner';
import { Callout } from '../../components/ui/Callout';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';

export function ScanScreen() {
  const nav = useNav();
  const db = useRecords();
  const [unknown, setUnknown] = useState(false);
  const open = ([code = '']: string[]) => {
    const asset = assetByCode(db, code);
    setUnknown(!asset);
    if (asset) nav.navigate('Asset', { id: asset.id });
  };
  return (
    <PageFrame title="Scan" subtitle="Point the camera at a QR code or barcode">
      <CodeScanner onCodes={open} button="Find" />
      {unknown && <Callout tone="red">Asset not found</Callout>}
    </PageFrame>
  );
}
