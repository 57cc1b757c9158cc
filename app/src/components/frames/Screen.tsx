import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeepFocus } from '../../hooks/useKeepFocus';
import { usePalette } from '../../theme';
import { SyncBanner } from '../sync/SyncBanner';
import { ClosePane } from './TopBar';

interface ScreenProps {
  children: ReactNode;
  /** The colour behind the status bar, for a screen that starts with the gradient. */
  top?: string;
  bottom?: string;
}

/** The ground of every screen: clear of the system's bars and the keyboard, under the sync banner. */
export function Screen({ children, top, bottom }: ScreenProps) {
  const { page, dark } = usePalette();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const content = useKeepFocus(focused);
  if (useContext(ClosePane))
    return (
      <View ref={content} style={{ flex: 1, backgroundColor: page }}>
        {children}
      </View>
    );
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: bottom ?? page }}>
      {focused && <StatusBar style={top || dark ? 'light' : 'dark'} />}
      <View style={{ height: insets.top, backgroundColor: top }} />
      {focused && <SyncBanner />}
      <View
        ref={content}
        role="main"
        style={{ flex: 1, marginLeft: insets.left, marginRight: insets.right, marginBottom: insets.bottom }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
