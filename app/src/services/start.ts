// Hermes has no Intl.PluralRules of its own.
import 'intl-pluralrules';
import * as SplashScreen from 'expo-splash-screen';

export function prepareStart(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function finishStart(): void {
  SplashScreen.hide();
}
