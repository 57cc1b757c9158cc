import type { TextInputProps } from 'react-native';

// React Native for Web selects a moment after the focus, and so selects the first letters of a quick typist.
export const selectOnFocus = ({ onFocus }: TextInputProps): TextInputProps => ({
  onFocus(event) {
    const input = event.target as unknown as HTMLInputElement;
    const { value } = input;
    input.select();
    // The click that gave the focus goes on to place the caret.
    setTimeout(() => input.value === value && document.activeElement === input && input.select());
    onFocus?.(event);
  },
});
