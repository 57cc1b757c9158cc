export const serverAddress = { choosable: false, initial: location.origin };

export const googleReturn = (server: string) => ({
  redirectUri: `${server}/signed-in`,
  returnUrl: `${server}/signed-in`,
});

/** The sign-in link that opened this page, if one did. It is taken out of the address bar and history. */
export function takeOpeningLink(): string | null {
  const { href, hash, pathname } = location;
  if (!hash.startsWith('#code=')) return null;
  history.replaceState(null, '', pathname);
  return href;
}
