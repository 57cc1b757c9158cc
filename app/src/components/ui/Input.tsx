import { t } from '@fmm/core';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, space, TARGET, themedStyles, typeScale, usePalette, type Palette } from '../../theme';
import { IconButton } from './Button';
import { useDenseLook } from './dense';
import { Icon } from './Icon';
import { selectOnFocus } from './select-on-focus';
import { Stack } from './Stack';
import { Text } from './Text';

export const inputLook = ({ input, inputBorder, text }: Palette) => ({
  minHeight: 48,
  paddingHorizontal: space.md,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: inputBorder,
  backgroundColor: input,
  color: text,
  fontSize: typeScale.input.fontSize,
});

export const wrongLook = ({ tones }: Palette) => ({ borderColor: tones.red.accent });

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above and its hint or error below. */
export function Labelled({ label, hint, error, children }: LabelledProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {!!(error ?? hint) && (
        <Text variant="small" tone={error ? 'red' : 'secondary'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}

export type InputProps = LabelledProps & TextInputProps & { ref?: Ref<TextInput> };

export function Input({ label, hint, error, selectTextOnFocus, ...props }: InputProps) {
  const styles = useStyles();
  const { secondary } = usePalette();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={secondary}
        {...props}
        {...(selectTextOnFocus && selectOnFocus(props))}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          props.multiline && !props.numberOfLines && styles.tall,
          !!error && styles.wrong,
        ]}
      />
    </Labelled>
  );
}

export interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  ...props
}: SearchFieldProps & Omit<InputProps, keyof LabelledProps | 'onChange'>) {
  const styles = useStyles();
  const { secondary } = usePalette();
  const dense = useDenseLook();
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={secondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
        style={[styles.input, styles.searchInput, dense, dense && styles.denseSearch, value !== '' && styles.clearable]}
      />
      <View style={styles.lens}>
        <Icon name="search" size={dense && 16} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton label={t('Clear search')} icon="close-circle" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  input: inputLook(palette),
  tall: { minHeight: 96 },
  multiline: { paddingVertical: space.md, textAlignVertical: 'top' },
  wrong: wrongLook(palette),
  search: { justifyContent: 'center' },
  searchInput: {
    minHeight: TARGET,
    paddingLeft: 44,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  denseSearch: { paddingLeft: 38, fontSize: typeScale.cell.fontSize },
  clearable: { paddingRight: 48 },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
}));
