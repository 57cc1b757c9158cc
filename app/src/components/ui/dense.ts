import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, TABLE_LINE } from '../../theme';

/** True around a table, where buttons, pills and the search field are as low as its rows. */
export const Dense = createContext(false);

export const useDenseLook = () => (useContext(Dense) ? styles.control : undefined);

const styles = StyleSheet.create({
  control: {
    minHeight: TABLE_LINE,
    minWidth: 0,
    paddingVertical: 0,
    paddingHorizontal: space.md,
    borderRadius: radius.dense,
  },
});
