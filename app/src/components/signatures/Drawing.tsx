import { SIGNATURE_GRID } from '@fmm/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, themedStyles, usePalette } from '../../theme';

const { width, height, pen } = SIGNATURE_GRID;

/** Ink on paper in both themes, as it will be printed. */
export function Drawing({ drawing, label }: { drawing: string; label: string }) {
  const { ink } = usePalette();
  return (
    <View accessible role="img" aria-label={label} style={useStyles().paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {drawing !== '' && (
          <Path d={drawing} fill="none" stroke={ink} strokeWidth={pen} strokeLinecap="round" strokeLinejoin="round" />
        )}
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(({ paper, inputBorder }) => ({
  paper: {
    width: '100%',
    aspectRatio: width / height,
    backgroundColor: paper,
    borderColor: inputBorder,
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
