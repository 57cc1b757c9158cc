import type { Asset } from '@fmm/core';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { usePalette } from '../../theme';
import { Section } from '../ui/Card';

export function AssetCode({ asset }: { asset: Asset }) {
  const { ink, paper } = usePalette();
  return (
    <Section title="QR code" icon="qr-code" tone="violet">
      <View role="img" aria-label={`QR code of ${asset.tag}`} style={{ alignSelf: 'center' }}>
        <QRCode value={asset.qrValue} size={200} quietZone={24} color={ink} backgroundColor={paper} />
      </View>
    </Section>
  );
}
