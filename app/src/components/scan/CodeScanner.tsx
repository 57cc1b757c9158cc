import { t } from '@fmm/core';
import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, useRef, useState, type RefObject } from 'react';
import { Platform, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useWidthClass } from '../../theme';
import { Button, IconButton } from '../ui/Button';
import { Input } from '../ui/Input';
import { Row, Stack } from '../ui/Stack';
import { CameraFrame } from './CameraFrame';

const Viewfinder = lazy(() => import('./Viewfinder'));

const BETWEEN_CODES = /[\r\n\t]+/;

export interface CodeScannerProps {
  /** Gets each label that the camera sees, each line from a hand scanner, and each pasted tag. */
  onCodes: (codes: string[]) => void;
  button: string;
  /** Where scanning is the screen's job, a desk's hand scanner works without a click. A phone's keyboard stays down. */
  mainJob?: boolean;
  /** A larger camera, which starts at a desk too. Otherwise a desk is asked for its camera only on request. */
  cameraFirst?: boolean;
  /** For a screen that needs its room: the camera is a strip, with a switch whose state the screen keeps. */
  camera?: { on: boolean; onChange: (on: boolean) => void };
  /** For giving the cursor back to the code's field. */
  fieldRef?: RefObject<TextInput | null>;
}

export function CodeScanner({ onCodes, button, mainJob, cameraFirst, camera, fieldRef }: CodeScannerProps) {
  const [typed, setTyped] = useState('');
  const ownRef = useRef<TextInput>(null);
  const field = fieldRef ?? ownRef;
  const focused = useIsFocused();
  const atDesk = useWidthClass().rail && Platform.OS === 'web';
  const [cameraWanted, setCameraWanted] = useState(!atDesk || cameraFirst);
  const cameraOn = camera?.on ?? cameraWanted;
  const height = camera ? 110 : cameraFirst ? 280 : 180;
  const submit = (text: string) => {
    const codes = text
      .split(BETWEEN_CODES)
      .map((code) => code.trim())
      .filter(Boolean);
    setTyped('');
    if (codes.length > 0) onCodes(codes);
  };
  // The field takes several lines so that a pasted column keeps its breaks. A hand scanner ends each code with one.
  const change = (text: string) => (BETWEEN_CODES.test(text) ? submit(text) : setTyped(text));
  // Some hand scanners end a code with Tab, which in a browser would leave the field. It still leaves an empty one.
  const keyPress = (event: TextInputKeyPressEvent) => {
    // eslint-disable-next-line no-restricted-syntax -- the name of a key
    if (event.nativeEvent.key !== 'Tab' || !typed) return;
    event.preventDefault();
    submit(typed);
  };
  const press = () => (typed.trim() ? submit(typed) : field.current?.focus());
  return (
    <Stack>
      <Suspense fallback={<CameraFrame height={height} />}>
        {focused && cameraOn && <Viewfinder height={height} onCodes={onCodes} />}
      </Suspense>
      <Row gap="sm" style={{ alignItems: 'flex-end' }}>
        <Stack grow>
          <Input
            // Mounted afresh when the screen comes back into view, so that it takes the cursor again.
            key={String(focused)}
            ref={field}
            label={t('Tag or code')}
            placeholder={t('Type, paste or scan')}
            multiline
            numberOfLines={1}
            value={typed}
            onChangeText={change}
            onKeyPress={keyPress}
            autoFocus={atDesk && mainJob && focused}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Stack>
        <Button label={button} onPress={press} />
        {camera && (
          <IconButton
            label={camera.on ? t('Turn the camera off') : t('Use the camera')}
            icon={camera.on ? 'close' : 'camera'}
            kind={camera.on ? undefined : 'primary'}
            onPress={() => camera.onChange(!camera.on)}
          />
        )}
      </Row>
      {!cameraOn && !camera && (
        <Button
          kind="quiet"
          label={t('Use the camera')}
          icon="camera-outline"
          style={{ alignSelf: 'flex-start' }}
          onPress={() => setCameraWanted(true)}
        />
      )}
    </Stack>
  );
}
