import { useState } from 'react';
import type { Question, TextQuestion } from '../../context/FeedbackContext';
import { ButtonRow } from './Button';
import { Input } from './Input';
import { Pill } from './Pills';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';

const LONGEST_ANSWER = 300;

interface DialogProps {
  question: Question | TextQuestion;
  /** Null if the person backed out. */
  onAnswer: (text: string | null) => void;
}

export function Dialog({ question, onAnswer }: DialogProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const asked = 'label' in question ? question : undefined;
  const goAhead = () =>
    asked && !asked.optional && !text.trim() ? setError(`${asked.label} is required`) : onAnswer(text.trim());
  const { alternative } = question;
  const goElsewhere = () => {
    onAnswer(null);
    return alternative?.onPress();
  };
  const buttons = (
    <ButtonRow
      actions={[
        { label: 'Go back', onPress: () => onAnswer(null) },
        alternative && { ...alternative, onPress: goElsewhere },
        { label: question.confirm, kind: question.danger ? 'danger' : 'primary', onPress: goAhead },
      ]}
    />
  );
  return (
    <Sheet title={question.title} onClose={() => onAnswer(null)} footer={buttons}>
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
    </Sheet>
  );
}
