import { useContext, useState } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { FeedbackContext } from '../../context/FeedbackContext';
import { radius, space, TARGET, themedStyles, usePalette } from '../../theme';
import type { Action, IconName, Optional } from '../../types/look';
import { messageOf } from '../../utils/errors';
import { present } from '../../utils/lists';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface ButtonProps extends Action {
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TEXT_TONES = { primary: 'onSolid', secondary: 'blue', danger: 'red', quiet: 'blue' } as const;

function usePress(onPress: () => unknown): [working: boolean, press: () => void] {
  const feedback = useContext(FeedbackContext);
  const [working, setWorking] = useState(false);
  const press = () => {
    const result = working ? undefined : onPress();
    if (!(result instanceof Promise)) return;
    setWorking(true);
    result
      .catch((error: unknown) => feedback?.toast(messageOf(error), { failure: true }))
      .finally(() => setWorking(false));
  };
  return [working, press];
}

export function Button({ label, icon, onPress, kind = 'secondary', busy, disabled, style }: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [working, press] = usePress(onPress);
  const tone = TEXT_TONES[kind];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy || working}
      disabled={disabled || busy}
      onPress={press}
      style={[styles.button, styles[kind], style]}
    >
      {busy || working ? (
        <ActivityIndicator
          aria-label="Working"
          color={tone === 'onSolid' ? palette.onSolid : palette.tones[tone].text}
        />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="button" tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

/** Buttons side by side, wrapping where they don't fit. */
export function ButtonRow({ actions }: { actions: Optional<Action> }) {
  const shown = present(actions);
  if (shown.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {shown.map((action) => (
        <Button key={action.label} {...action} style={{ flexGrow: 1, maxWidth: '100%' }} />
      ))}
    </Row>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  onGradient?: boolean;
}

export function IconButton({ label, icon, onPress, onGradient }: IconButtonProps) {
  const styles = useStyles();
  const [, press] = usePress(onPress);
  return (
    <Tap aria-label={label} onPress={press} style={[styles.round, onGradient && styles.onGradient]}>
      <Icon name={icon} size={22} tone={onGradient ? 'onSolid' : 'grey'} />
    </Tap>
  );
}

const useStyles = themedStyles(({ tones, card, inputBorder, smoke }) => ({
  button: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: tones.blue.solid },
  secondary: { backgroundColor: card, borderColor: inputBorder },
  danger: { backgroundColor: tones.red.tint, borderColor: tones.red.accent },
  quiet: { minHeight: TARGET, paddingHorizontal: space.sm },
  round: { width: TARGET, height: TARGET, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  onGradient: { backgroundColor: smoke },
}));
