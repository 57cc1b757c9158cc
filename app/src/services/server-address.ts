/** A phone can be pointed at any server. A build may come with one filled in. */
export const serverAddress = { choosable: true, initial: process.env.EXPO_PUBLIC_SERVER_URL ?? '' };

export const googleReturn = (server: string) => ({
  redirectUri: `${server}/auth/return`,
  returnUrl: 'facilitymaintenance://signed-in',
});

/** Only a browser is opened with a sign-in link. On a phone the link is pasted. */
export const takeOpeningLink = (): string | null => null;

/** A phone's navigator starts at Home by itself. */
export const leaveForHome = (): void => undefined;
