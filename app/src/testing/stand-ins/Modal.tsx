import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Platform, View } from 'react-native';

const Presenter = createContext({ presenting: false });

/** iOS presents a modal from the view controller that holds it, and shows nothing if that already presents one. */
export default function Modal({ children, ...props }) {
  const presenter = useContext(Presenter);
  const [own] = useState({ presenting: false });
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    if (presenter.presenting) throw new Error('Attempt to present on a view controller which is already presenting');
    Object.assign(presenter, { presenting: true });
    return () => void Object.assign(presenter, { presenting: false });
  }, [presenter]);
  return (
    <View {...props} testID="modal">
      <Presenter value={own}>{children}</Presenter>
    </View>
  );
}
