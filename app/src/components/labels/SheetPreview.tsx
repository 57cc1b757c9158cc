import { labelCorner, labelFace, labelsPerSheet, t, type Labelled, type LabelSetup, type LabelStock } from '@fmm/core';
import { memo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useOrganisation } from '../../hooks/useRecords';
import { centred, themedStyles, usePalette } from '../../theme';
import { Tap } from '../ui/Tap';

// The share of a code's box that is not its quiet zone.
const INKED = 37 / 45;

interface FaceProps {
  asset: Labelled;
  stock: LabelStock;
  owner: string;
  /** Points on screen for each millimetre. */
  scale: number;
}

const Face = memo(function Face({ asset, stock, owner, scale }: FaceProps) {
  const { ink, paper } = usePalette();
  const { margin, code, textWidth, small, tagSize } = labelFace(stock, asset.tag);
  const line = (text: string, size: number, fontWeight: '400' | '700') => (
    <Text allowFontScaling={false} numberOfLines={2} style={{ color: ink, fontSize: size * scale, fontWeight }}>
      {text}
    </Text>
  );
  return (
    <>
      <View style={{ marginLeft: margin * scale, width: code * scale, alignItems: 'center' }}>
        <QRCode value={asset.qrValue} size={code * scale * INKED} color={ink} backgroundColor={paper} />
      </View>
      <View style={{ width: textWidth * scale }}>
        {line(owner, small, '400')}
        {line(asset.tag, tagSize, '700')}
        {line(asset.name, small, '400')}
      </View>
    </>
  );
});

interface SheetPreviewProps {
  sheet: readonly (Labelled | null)[];
  setup: LabelSetup;
  onStart: (position: number) => void;
}

/** One sheet to scale. Pressing a label makes it the first. */
export function SheetPreview({ sheet, setup: { stock, right, down }, onStart }: SheetPreviewProps) {
  const styles = useStyles();
  const { name: owner } = useOrganisation();
  const [width, setWidth] = useState(0);
  const scale = width / stock.paper.width;
  const shift = { left: right * scale, top: down * scale };
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.paper, { aspectRatio: stock.paper.width / stock.paper.height }]}
    >
      {Array.from({ length: width ? labelsPerSheet(stock) : 0 }, (_, at) => {
        const { left, top } = labelCorner(stock, at);
        const box = {
          left: left * scale,
          top: top * scale,
          width: stock.label.width * scale,
          height: stock.label.height * scale,
        };
        const asset = sheet[at];
        return (
          <View key={at} style={[styles.label, box]}>
            <View aria-hidden style={[styles.face, shift]}>
              {asset && <Face asset={asset} stock={stock} owner={owner} scale={scale} />}
            </View>
            <Tap
              aria-label={
                asset
                  ? t('Position {number}: {tag}', { number: at + 1, tag: asset.tag })
                  : t('Position {number}: blank', { number: at + 1 })
              }
              tabIndex={-1}
              onPress={() => onStart(at + 1)}
              style={StyleSheet.absoluteFill}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ paper, inputBorder, raisedShadow, tones }) => ({
  paper: {
    ...centred(520),
    backgroundColor: paper,
    boxShadow: String.raw`0 0 0 1px ${inputBorder}, ${raisedShadow}`,
    overflow: 'hidden',
  },
  label: {
    position: 'absolute',
    borderWidth: 0.5,
    borderStyle: 'dotted',
    borderColor: tones.grey.accent,
    borderRadius: 3,
  },
  face: { flex: 1, flexDirection: 'row', alignItems: 'center' },
}));
