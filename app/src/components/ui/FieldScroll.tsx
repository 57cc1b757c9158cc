import { useEffect, useRef, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../theme';

interface FieldScrollProps extends ScrollViewProps {
  /** When this changes, it goes back to its top. */
  subject?: string;
}

/** Scrolls content that may hold fields, and keeps the one being typed in clear of the keyboard. */
export function FieldScroll({ subject, ...props }: FieldScrollProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const shown = useRef(subject);
  useEffect(() => {
    if (subject !== shown.current) scroll.current?.scrollTo({ y: 0, animated: false });
    shown.current = subject;
  }, [subject]);
  const showField = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + space.xl - layout.height;
      if (y > offset.current) scroll.current?.scrollTo({ y });
    });
  };
  // Android and browsers do this themselves. iOS leaves a field of several lines under the keyboard.
  const following: ScrollViewProps = {
    innerViewRef: content as RefObject<View>,
    onLayout: showField,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
  };
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && following)}
      {...props}
    />
  );
}
