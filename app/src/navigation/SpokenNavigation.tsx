import { NavigationContainer, useNavigationContainerRef, type NavigationState } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useMemberLanguages } from '../hooks/settings/useMemberLanguages';

/** In another language every screen is drawn afresh, and the person stays where they were. */
export function SpokenNavigation({
  language,
  ...props
}: { language: string } & ComponentProps<typeof NavigationContainer>) {
  const navigation = useNavigationContainerRef();
  const [place, setPlace] = useState<NavigationState>();
  useMemberLanguages(!place?.index);
  return (
    <NavigationContainer
      {...props}
      key={language}
      ref={navigation}
      initialState={place}
      onReady={() => setPlace(navigation.getRootState())}
      onStateChange={setPlace}
    />
  );
}
