import { Picker } from '@react-native-picker/picker';
import { themedStyles, typeScale, usePalette } from '../../theme';
import type { Option } from '../../types/look';
import { inputLook, Labelled, type LabelledProps } from './Input';

export interface SelectProps<Value extends string> extends LabelledProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker, for a few fixed choices. */
export function Select<Value extends string>({ options, value, onChange, ...labelled }: SelectProps<Value>) {
  const styles = useStyles();
  const { secondary } = usePalette();
  return (
    <Labelled {...labelled}>
      <Picker
        aria-label={labelled.label}
        selectedValue={value}
        onValueChange={(next) => onChange(next)}
        dropdownIconColor={secondary}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  picker: { ...inputLook(palette), width: '100%' },
  wheel: { height: 120, fontSize: typeScale.input.fontSize, color: palette.text },
}));
