import { maybeCompleteAuthSession } from 'expo-web-browser';
import { appUpdate } from './app-update';

export function prepareStart(): void {
  // In Google's pop-up window, this hands the answer to the window that opened it.
  maybeCompleteAuthSession();
  // A sign-in link pasted over the open app changes only the fragment, which loads nothing by itself.
  addEventListener('hashchange', () => location.hash.startsWith('#code=') && location.reload());
}

export function finishStart(): void {
  // Both exist only on HTTPS and localhost. Elsewhere the app works, but can't start offline.
  if (!__DEV__ && 'serviceWorker' in navigator) appUpdate.watch().catch(() => undefined);
  void navigator.storage?.persist?.();
}
