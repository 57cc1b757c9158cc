import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { space, themedStyles, typeScale, usePalette } from '../../theme';
import type { Option } from '../../types/look';
import { Icon } from './Icon';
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
      <View style={styles.place}>
        <Picker
          // A phone's picker passes on no `aria-label`.
          accessibilityLabel={labelled.label}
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
        {Platform.OS === 'web' && (
          <View style={styles.arrow}>
            <Icon name="chevron-down" />
          </View>
        )}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { justifyContent: 'center' },
  picker: { ...inputLook(palette), width: '100%', ...Platform.select({ web: { paddingRight: 40 } }) },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
  wheel: { height: 120, fontSize: typeScale.input.fontSize, color: palette.text },
}));
