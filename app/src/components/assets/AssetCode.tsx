import type { Asset } from '@fmm/core';
import { useRef } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { useShareCode } from '../../hooks/labels/useShareCode';
import { useNav } from '../../hooks/useNav';
import { usePalette } from '../../theme';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';

export function AssetCode({ asset }: { asset: Asset }) {
  const { ink, paper } = usePalette();
  const nav = useNav();
  const shareCode = useShareCode(asset);
  const drawing = useRef<Svg>(null);
  const share = async () => shareCode(await new Promise<string>((drawn) => drawing.current?.toDataURL(drawn)));
  const print = () => nav.navigate('Labels', { asset: asset.id });
  return (
    <Section title="QR code" icon="qr-code" tone="violet">
      <View role="img" aria-label={`QR code of ${asset.tag}`} style={{ alignSelf: 'center' }}>
        <QRCode
          value={asset.qrValue}
          size={200}
          quietZone={24}
          color={ink}
          backgroundColor={paper}
          getRef={(svg: Svg | null) => {
            drawing.current = svg;
          }}
        />
      </View>
      <ButtonRow
        actions={[
          { label: 'Share code', icon: 'share-outline', onPress: share },
          { label: 'Print label', icon: 'print-outline', onPress: print },
        ]}
      />
    </Section>
  );
}
