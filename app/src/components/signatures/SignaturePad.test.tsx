import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SignaturePad } from './SignaturePad';

test('a finger adds one stroke, scaled to the pad, when it lifts', async () => {
  const onChange = jest.fn();
  render(<SignaturePad drawing="M1 1l0 0" onChange={onChange} />);
  await act(async () =>
    fireEvent(screen.getByTestId('pad'), 'layout', { nativeEvent: { layout: { width: 300, height: 130 } } }),
  );
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pen'), [
      { state: State.BEGAN, x: 30, y: 100 },
      { state: State.ACTIVE, x: 30, y: 99 },
      { x: 30, y: 20 },
      { state: State.END, x: 30, y: 20 },
    ]),
  );
  expect(onChange.mock.calls).toEqual([['M1 1l0 0M60 200l0 0 0 -160']]);
});
