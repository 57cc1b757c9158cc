import * as SplashScreen from 'expo-splash-screen';

export function prepareStart(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function finishStart(): void {
  SplashScreen.hide();
}
