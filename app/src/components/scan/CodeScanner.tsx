import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Row, Stack } from '../ui/Stack';

const Viewfinder = lazy(() => import('./Viewfinder'));

interface CodeScannerProps {
  /** Gets each label that the camera sees, each line from a hand scanner, and each pasted tag. */
  onCodes: (codes: string[]) => void;
  button: string;
  height?: number;
}

export function CodeScanner({ onCodes, button, height = 280 }: CodeScannerProps) {
  const [typed, setTyped] = useState('');
  const focused = useIsFocused();
  const submit = (text: string) => {
    const codes = text
      .split(/[\r\n\t]+/)
      .map((code) => code.trim())
      .filter(Boolean);
    setTyped('');
    if (codes.length > 0) onCodes(codes);
  };
  // The field takes several lines so that a pasted column keeps its breaks. A hand scanner ends each code with one.
  const change = (text: string) => (/[\r\n\t]/.test(text) ? submit(text) : setTyped(text));
  return (
    <Stack>
      <Suspense fallback={<View style={{ height }} />}>
        {focused && <Viewfinder height={height} onCodes={onCodes} />}
      </Suspense>
      <Row gap="sm" style={{ alignItems: 'flex-end' }}>
        <Stack grow>
          <Input
            label="Tag or code"
            placeholder="Type, paste or scan"
            multiline
            numberOfLines={1}
            value={typed}
            onChangeText={change}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Stack>
        <Button label={button} onPress={() => submit(typed)} />
      </Row>
    </Stack>
  );
}
