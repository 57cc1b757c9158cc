import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';
import { FieldScroll } from './FieldScroll';

test('when the keyboard leaves less room, iOS scrolls just far enough to show the focused field', () => {
  const field = { measureLayout: (_content, measured) => measured(0, 600, 350, 96) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FieldScroll testID="scroll" />);
  const scroll = screen.getByTestId('scroll');
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  Object.assign(scroll.props.innerViewRef ?? {}, { current: {} });
  fireEvent.scroll(scroll, { nativeEvent: { contentOffset: { y: 100 } } });
  for (const height of [700, 400]) fireEvent(scroll, 'layout', { nativeEvent: { layout: { height } } });
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 320 }]] : []);
});
