import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { OnScreen } from '../../testing/OnScreen';
import { AnswerSheet } from './AnswerSheet';

// From UIKeyboardType and ReactTextInputManager.kt. `inputMode` overrides the type, and names no pad with a minus.
const WITH_MINUS = { ios: 'numbers-and-punctuation', android: 'numeric' };

test.each([-25, 2])('a reading below zero can be typed when the lowest allowed is %d', async (min) => {
  const step = { id: 'step', kind: 'number', text: 'Temperature', unit: null, min, max: 8 };
  render(<AnswerSheet step={step} onSave={jest.fn()} onClose={jest.fn()} />, { wrapper: OnScreen });
  const { keyboardType, inputMode } = (await screen.findByLabelText('Value')).props;
  expect([keyboardType, inputMode]).toEqual([WITH_MINUS[Platform.OS], undefined]);
});
