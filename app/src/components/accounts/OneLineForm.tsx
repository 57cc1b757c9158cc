import { useState } from 'react';
import { Button } from '../ui/Button';
import { Input, type InputProps } from '../ui/Input';
import { Stack } from '../ui/Stack';

interface OneLineFormProps extends Pick<InputProps, 'label' | 'hint' | 'placeholder' | 'defaultValue' | 'inputMode'> {
  button: string;
  primary?: boolean;
  busy?: boolean;
  onSubmit: (text: string) => unknown;
}

/** An address or a link, and the button that uses it. */
export function OneLineForm({ button, primary, busy, onSubmit, defaultValue = '', ...input }: OneLineFormProps) {
  const [text, setText] = useState(defaultValue);
  const submit = () => onSubmit(text);
  return (
    <Stack gap="sm">
      <Input
        inputMode="url"
        {...input}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        kind={primary ? 'primary' : 'secondary'}
        label={button}
        busy={busy}
        disabled={text.trim() === ''}
        onPress={submit}
      />
    </Stack>
  );
}
