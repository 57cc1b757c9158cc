export const serverAddress = { choosable: false, initial: location.origin };

export const googleReturn = (server: string) => ({
  redirectUri: `${server}/signed-in`,
  returnUrl: `${server}/signed-in`,
});

const holdsLink = () => location.hash.startsWith('#code=');

/** The sign-in link that opened this page, if one did. It is taken out of the address bar and history. */
export function takeOpeningLink(): string | null {
  // A link that is pasted into a tab that already shows the app changes only the fragment, which loads nothing.
  addEventListener('hashchange', () => holdsLink() && location.reload());
  if (!holdsLink()) return null;
  const { href, pathname } = location;
  history.replaceState(null, '', pathname);
  return href;
}

/** The address of the last person's screen must not decide where the next one starts. */
export const leaveForHome = (): void => history.replaceState(null, '', '/');
