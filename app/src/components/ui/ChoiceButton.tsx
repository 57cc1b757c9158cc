import { t } from '@fmm/core';
import { space, themedStyles } from '../../theme';
import type { IconName } from '../../types/look';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { inputLook, wrongLook } from './Input';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface ChoiceButtonProps {
  label: string;
  /** What is chosen, if anything. */
  text: string | null | undefined;
  icon?: IconName;
  wrong?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function ChoiceButton({ label, text, icon = 'chevron-down', wrong, onPress, onClear }: ChoiceButtonProps) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Tap
        aria-label={`${label}: ${text || t('Choose…')}`}
        onPress={onPress}
        style={[styles.button, wrong && styles.wrong]}
      >
        <Text variant="input" tone={text ? undefined : 'secondary'} style={styles.text}>
          {text || t('Choose…')}
        </Text>
        <Icon name={icon} />
      </Tap>
      {!!text && onClear && <IconButton label={t('Clear {label}', { label })} icon="close-circle" onPress={onClear} />}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { ...inputLook(palette), flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrong: wrongLook(palette),
  text: { flex: 1, paddingVertical: space.sm },
}));
