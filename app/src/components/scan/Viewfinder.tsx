import { t } from '@fmm/core';
import { CameraView, type BarcodeType } from 'expo-camera';
import { useRef, useState } from 'react';
import { Vibration, View } from 'react-native';
import { useCameraAccess } from '../../hooks/scan/useCameraAccess';
import { usePictureScan } from '../../hooks/scan/usePictureScan';
import { radius, themedStyles } from '../../theme';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Stack } from '../ui/Stack';
import { CameraFrame } from './CameraFrame';

const barcodeTypes: BarcodeType[] = [
  'qr',
  'code128',
  'code39',
  'code93',
  'ean13',
  'ean8',
  'itf14',
  'datamatrix',
  'upc_a',
  'codabar',
];
// The camera reports a label on every frame. It counts again only after being out of view this long.
const SAME_LABEL_MS = 2000;
const BUZZ_MS = 40;

export default function Viewfinder({ onCodes, height }: { onCodes: (codes: string[]) => void; height: number }) {
  const styles = useStyles();
  const { state, ask, openSettings } = useCameraAccess();
  const [failed, setFailed] = useState(false);
  const lastSeen = useRef(new Map<string, number>());
  const seen = ({ data }: { data: string }) => {
    const before = lastSeen.current.get(data) ?? 0;
    lastSeen.current.set(data, Date.now());
    if (Date.now() - before <= SAME_LABEL_MS) return;
    Vibration.vibrate(BUZZ_MS);
    onCodes([data]);
  };
  const scanPicture = usePictureScan(barcodeTypes);
  const fromPicture = async () => {
    const codes = await scanPicture();
    if (codes.length > 0) onCodes(codes);
  };
  const tryAgain = () => {
    setFailed(false);
    return ask();
  };
  if (state === 'denied' || failed) {
    return (
      <Stack gap="sm">
        <Callout tone="amber">
          {failed
            ? t('The camera could not start. Another app may be using it.')
            : openSettings
              ? t('The camera is not allowed, or there is none. Enable it in Settings, or type the tag.')
              : t(
                  'The camera is not allowed, or there is none. Enable it in your browser’s settings, or type the tag.',
                )}
        </Callout>
        <ButtonRow
          actions={[
            !failed && openSettings && { label: t('Open Settings'), onPress: openSettings },
            { label: t('Try again'), onPress: tryAgain },
            { label: t('Choose a picture'), onPress: fromPicture },
          ]}
        />
      </Stack>
    );
  }
  return (
    <CameraFrame height={height}>
      {state === 'ready' && (
        <>
          <CameraView
            style={styles.camera}
            facing="back"
            barcodeScannerSettings={{ barcodeTypes }}
            onBarcodeScanned={seen}
            onMountError={() => setFailed(true)}
          />
          <View style={styles.target} />
        </>
      )}
    </CameraFrame>
  );
}

const useStyles = themedStyles(({ paper }) => ({
  camera: { position: 'absolute', inset: 0 },
  target: {
    height: '65%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: paper,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
}));
