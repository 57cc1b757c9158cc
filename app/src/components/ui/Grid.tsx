import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../theme';

const HALF_GAP = space.md / 2;

/** Equal columns, whose cells in a row are equally tall. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }) {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP }}>
      {Children.map(
        children,
        (child) => child && <View style={{ width: `${100 / columns}%`, padding: HALF_GAP }}>{child}</View>,
      )}
    </View>
  );
}
