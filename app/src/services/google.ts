import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { googleReturn } from './server-address';

const GOOGLE = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };

/** Opens Google's consent screen. Gives null if the person closes it. */
export async function askGoogle(
  server: string,
  clientId: string,
): Promise<{ idToken: string; nonceSecret: string } | null> {
  const nonceSecret = randomUUID();
  const { redirectUri, returnUrl } = googleReturn(server);
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    usePKCE: false,
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret) },
  });
  const browser = await openAuthSessionAsync(await request.makeAuthUrlAsync(GOOGLE), returnUrl);
  if (browser.type !== 'success') return null;
  const answer = request.parseReturnUrl(browser.url);
  if (answer.type !== 'success' || !answer.params.id_token)
    throw new Error('Google did not sign you in. Please try again.');
  return { idToken: answer.params.id_token, nonceSecret };
}
