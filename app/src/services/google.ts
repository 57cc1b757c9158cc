import { t } from '@fmm/core';
import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { googleReturn } from './server-address';

const GOOGLE = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };

/** Opens Google's consent screen. Gives null if the person closes it. */
type AskGoogle = () => Promise<{ idToken: string; nonceSecret: string } | null>;

/** Does the waiting for one sign-in beforehand: Safari blocks a pop-up that doesn't open in the tap itself. */
export async function prepareGoogle(server: string, clientId: string): Promise<AskGoogle> {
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
  const url = await request.makeAuthUrlAsync(GOOGLE);
  return async () => {
    const browser = await openAuthSessionAsync(url, returnUrl);
    if (browser.type !== 'success') return null;
    const answer = request.parseReturnUrl(browser.url);
    if (answer.type !== 'success' || !answer.params.id_token)
      throw new Error(t('Google did not sign you in. Please try again.'));
    return { idToken: answer.params.id_token, nonceSecret };
  };
}
