import { coded, t } from '@fmm/core';
import { useContext, useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, type StyleProp, type View, type ViewStyle } from 'react-native';
import { AskingContext, FeedbackContext } from '../../context/FeedbackContext';
import { radius, space, TARGET, themedStyles, usePalette } from '../../theme';
import type { Action, IconName, Optional } from '../../types/look';
import { messageOf } from '../../utils/errors';
import { present } from '../../utils/lists';
import { useDenseLook } from './dense';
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

/** A spinner, unless what the button waits for is the person's answer to its question. */
function Working({ tone, children }: { tone: (typeof TEXT_TONES)[keyof typeof TEXT_TONES]; children: ReactNode }) {
  const { onSolid, tones } = usePalette();
  if (useContext(AskingContext)) return children;
  return (
    <ActivityIndicator
      aria-label={t(coded('button.working', 'Working'))}
      color={tone === 'onSolid' ? onSolid : tones[tone].text}
    />
  );
}

export function Button({ label, icon, onPress, kind = 'secondary', busy, disabled, style }: ButtonProps) {
  const styles = useStyles();
  const [working, press] = usePress(onPress);
  const dense = useDenseLook();
  const tone = TEXT_TONES[kind];
  const picture = icon && <Icon name={icon} tone={tone} size={dense && 16} />;
  return (
    <Tap
      aria-label={label}
      aria-busy={busy || working}
      disabled={disabled || busy}
      onPress={press}
      style={[styles.button, styles[kind], style, dense]}
    >
      {busy || working ? <Working tone={tone}>{picture}</Working> : picture}
      <Text variant={dense ? 'label' : 'button'} tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface ButtonRowProps {
  actions: Optional<Action>;
  /** Each is as wide as its label, where filling the row would make it a bar. */
  snug?: boolean;
}

/** Buttons side by side, wrapping where they don't fit. */
export function ButtonRow({ actions, snug }: ButtonRowProps) {
  const styles = useStyles();
  const shown = present(actions);
  if (shown.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {shown.map((action) => (
        <Button key={action.label} {...action} style={snug ? styles.snug : styles.filling} />
      ))}
    </Row>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  kind?: Action['kind'];
  onGradient?: boolean;
  /** See `Tap`. */
  repeats?: boolean;
  /** Whether what it unfolds is showing. */
  expanded?: boolean;
}

export function IconButton({ label, icon, onPress, kind, onGradient, repeats, expanded }: IconButtonProps) {
  const styles = useStyles();
  const [, press] = usePress(onPress);
  const primary = kind === 'primary';
  // With a mouse, pointing at the icon names it.
  const tooltip = (view: View | null) => {
    if (Platform.OS === 'web') (view as HTMLElement | null)?.setAttribute('title', label);
  };
  return (
    <Tap
      ref={tooltip}
      aria-label={label}
      aria-expanded={expanded}
      repeats={repeats}
      onPress={press}
      style={[styles.round, primary && styles.primary, onGradient && styles.onGradient]}
    >
      <Icon name={icon} size={22} tone={onGradient || primary ? 'onSolid' : 'grey'} />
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
  filling: { flexGrow: 1, maxWidth: '100%' },
  snug: { minWidth: 140, maxWidth: '100%' },
  label: { flexShrink: 1 },
  primary: { backgroundColor: tones.blue.solid },
  secondary: { backgroundColor: card, borderColor: inputBorder },
  danger: { backgroundColor: tones.red.tint, borderColor: tones.red.accent },
  quiet: { minHeight: TARGET, paddingHorizontal: space.sm },
  round: { width: TARGET, height: TARGET, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  onGradient: { backgroundColor: smoke },
}));
