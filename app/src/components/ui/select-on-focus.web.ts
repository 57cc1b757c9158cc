import type { TextInputProps } from 'react-native';

/** The click that gave the focus goes on to place the caret, in WebKit as late as the button's release. */
function reselectAfterClick(input: HTMLInputElement): void {
  const { value } = input;
  const untouched = () => input.value === value && document.activeElement === input;
  const reselect = () => untouched() && input.selectionStart === input.selectionEnd && input.select();
  const waiting = new AbortController();
  const { signal } = waiting;
  input.addEventListener('click', () => setTimeout(reselect), { signal });
  for (const end of ['click', 'keyup', 'blur']) input.addEventListener(end, () => waiting.abort(), { signal });
}

// React Native for Web selects a moment after the focus, and so selects the first letters of a quick typist.
export const selectOnFocus = ({ onFocus }: TextInputProps): TextInputProps => ({
  onFocus(event) {
    const input = event.target as unknown as HTMLInputElement;
    input.select();
    reselectAfterClick(input);
    onFocus?.(event);
  },
});
