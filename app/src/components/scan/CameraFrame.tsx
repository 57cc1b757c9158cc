import { t } from '@fmm/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Text } from '../ui/Text';

/** The camera's place on a screen. Until it has a picture to hold, it says that one is coming. */
export function CameraFrame({ height, children }: { height: number; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="img" aria-label={t('Camera view')} style={[styles.frame, { height }]}>
      {children || <Text tone="onSolid">{t('Starting the camera…')}</Text>}
    </View>
  );
}

const useStyles = themedStyles(({ ink }) => ({
  frame: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: ink,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
