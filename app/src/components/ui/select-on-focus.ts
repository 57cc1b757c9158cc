import type { TextInputProps } from 'react-native';

/** The props of an input whose text is selected as it gets the focus, so that typing replaces it. */
export const selectOnFocus = (_props: TextInputProps): TextInputProps => ({ selectTextOnFocus: true });
