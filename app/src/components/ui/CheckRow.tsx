import { View } from 'react-native';
import { space, TARGET } from '../../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface CheckRowProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** One of several, of which only one can be chosen. */
  radio?: boolean;
  disabled?: boolean;
}

export function CheckMark({ checked, radio }: Pick<CheckRowProps, 'checked' | 'radio'>) {
  const name = radio ? (checked ? 'radio-button-on' : 'radio-button-off') : checked ? 'checkbox' : 'square-outline';
  return <Icon name={name} size={24} tone={checked ? 'blue' : 'secondary'} />;
}

export function CheckRow({ label, detail, checked, onChange, radio, disabled }: CheckRowProps) {
  return (
    <Tap
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={{
        minHeight: TARGET,
        paddingVertical: space.sm,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
      }}
    >
      <CheckMark checked={checked} radio={radio} />
      <View style={{ flex: 1, minWidth: 0 }}>
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
    </Tap>
  );
}
