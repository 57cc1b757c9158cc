import { t, type Asset } from '@fmm/core';
import { useRef } from 'react';
import type Svg from 'react-native-svg';
import { useShareCode } from '../../hooks/labels/useShareCode';
import { useNav } from '../../hooks/useNav';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { QrCode } from '../ui/QrCode';

export function AssetCode({ asset }: { asset: Asset }) {
  const nav = useNav();
  const shareCode = useShareCode(asset);
  const drawing = useRef<Svg>(null);
  const share = async () => shareCode(await new Promise<string>((drawn) => drawing.current?.toDataURL(drawn)));
  const print = () => nav.navigate('Labels', { asset: asset.id });
  return (
    <Section title={t('QR code')} icon="qr-code" tone="violet">
      <QrCode
        value={asset.qrValue}
        label={t('QR code of {tag}', { tag: asset.tag })}
        getRef={(svg: Svg | null) => {
          drawing.current = svg;
        }}
      />
      <ButtonRow
        actions={[
          { label: t('Share code'), icon: 'share-outline', onPress: share },
          { label: t('Print label'), icon: 'print-outline', onPress: print },
        ]}
      />
    </Section>
  );
}
