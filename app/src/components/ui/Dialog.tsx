import { t } from '@fmm/core';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import type { Question, TextQuestion } from '../../context/FeedbackContext';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { forget, recall, remember } from '../../utils/tab-memory';
import { ButtonRow } from './Button';
import { Input } from './Input';
import { Pill } from './Pills';
import { Sheet, SheetPanel, type SheetProps } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';

const LONGEST_ANSWER = 300;

/**
 * On a phone a dialog is a plain layer. iOS won't present a second modal beside a sheet's, and can't be relied on
 * to dismiss two at once, as "Discard" would ask of it. A browser's modal is what keeps the focus inside.
 */
export const DIALOG_IS_LAYER = Platform.OS !== 'web';

function Layer(props: SheetProps) {
  const { onClose } = props;
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <SheetPanel {...props} />
    </View>
  );
}

const Frame = DIALOG_IS_LAYER ? Layer : Sheet;

/** A dialog can't ask before it closes, so text that Back or a reload cuts short is there when it next opens. */
function useTypedAnswer({ title }: Question) {
  const key = `answer:${title}`;
  const [text, show] = useState(() => recall<string>(key) ?? '');
  useUnloadWarning(text !== '');
  const setText = (typed: string) => {
    show(typed);
    remember(key, typed);
  };
  return { text, setText, dropText: () => forget(key) };
}

interface DialogProps {
  question: Question | TextQuestion;
  /** Null if the person backed out. */
  onAnswer: (text: string | null) => void;
}

export function Dialog({ question, onAnswer }: DialogProps) {
  const { text, setText, dropText } = useTypedAnswer(question);
  const answer = (typed: string | null) => {
    dropText();
    onAnswer(typed);
  };
  const [error, setError] = useState<string>();
  const asked = 'label' in question ? question : undefined;
  const goAhead = () =>
    asked && !asked.optional && !text.trim()
      ? setError(t('{label} is required', { label: asked.label }))
      : answer(text.trim());
  const { alternative } = question;
  const goElsewhere = () => {
    answer(null);
    return alternative?.onPress();
  };
  const buttons = (
    <ButtonRow
      actions={[
        { label: t('Go back'), onPress: () => answer(null) },
        alternative && { ...alternative, onPress: goElsewhere },
        { label: question.confirm, kind: question.danger ? 'danger' : 'primary', onPress: goAhead },
      ]}
    />
  );
  return (
    <Frame title={question.title} onClose={() => onAnswer(null)} footer={buttons}>
      {!!question.message && <Text tone="secondary">{question.message}</Text>}
      {asked?.suggestions && (
        <Row wrap gap="sm">
          {asked.suggestions.map((suggestion) => (
            <Pill
              key={suggestion}
              label={suggestion}
              selected={text === suggestion}
              onPress={() => setText(suggestion)}
            />
          ))}
        </Row>
      )}
      {asked && (
        <Input
          label={asked.label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={goAhead}
          error={text ? undefined : error}
          maxLength={LONGEST_ANSWER}
        />
      )}
    </Frame>
  );
}
