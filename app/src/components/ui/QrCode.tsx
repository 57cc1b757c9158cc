import { View } from 'react-native';
import QRCode, { type QRCodeProps } from 'react-native-qrcode-svg';
import { usePalette } from '../../theme';

/** Dark on light in both themes, as cameras need. */
export function QrCode({ label, ...code }: Pick<QRCodeProps, 'value' | 'getRef'> & { label: string }) {
  const { ink, paper } = usePalette();
  return (
    <View role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <QRCode {...code} size={200} quietZone={24} color={ink} backgroundColor={paper} />
    </View>
  );
}
