import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { space, useWidthClass } from '../../theme';

const HALF_GAP = space.md / 2;

interface GridProps {
  columns: number;
  /** The cells of a short last row widen to fill it. */
  filled?: boolean;
  children: ReactNode;
}

/** Equal columns, whose cells in a row are equally tall. With large text on a phone there is one column. */
export function Grid({ columns, filled, children }: GridProps) {
  const width = `${useWidthClass().cramped ? 100 : 100 / columns}%` as const;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP }}>
      {Children.map(
        children,
        (child) => child && <View style={{ width, flexGrow: filled ? 1 : 0, padding: HALF_GAP }}>{child}</View>,
      )}
    </View>
  );
}
