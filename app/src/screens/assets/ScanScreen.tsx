import { assetByCode, couldBeTag, recordNotFound, seesEveryUnit, t } from '@fmm/core';
import { useState } from 'react';
import { PageFrame } from '../../components/frames/PageFrame';
import { CodeScanner } from '../../components/scan/CodeScanner';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Text } from '../../components/ui/Text';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';

function UnknownCode({ code }: { code: string }) {
  const nav = useNav();
  const { actor } = useRecords();
  const registers = useRoleMay()('asset create') && couldBeTag(code);
  return (
    <>
      <Callout tone="red">{t(recordNotFound('asset'))}</Callout>
      <Text tone="secondary" numberOfLines={3}>
        {seesEveryUnit(actor.role)
          ? t('No asset in the register has the code “{code}”.', { code })
          : t('No asset of your units has the code “{code}”.', { code })}
      </Text>
      {registers && (
        <Button
          label={t('Register it with this tag')}
          icon="add"
          onPress={() => nav.navigate('AssetForm', { tag: code })}
        />
      )}
    </>
  );
}

export function ScanScreen() {
  const nav = useNav();
  const db = useRecords();
  const [last, setLast] = useState<string>();
  const open = ([code = '']: string[]) => {
    const asset = assetByCode(db, code);
    setLast(asset ? undefined : code);
    if (asset) nav.navigate('Asset', { id: asset.id });
  };
  return (
    <PageFrame title={t('Scan')} subtitle={t('Open an asset by its QR code, barcode or tag')}>
      <CodeScanner mainJob cameraFirst onCodes={open} button={t('Find')} />
      {last !== undefined && !assetByCode(db, last) && <UnknownCode code={last} />}
    </PageFrame>
  );
}
