import { t } from '@fmm/core';
import { setStringAsync } from 'expo-clipboard';

/** Few desktop browsers have a share sheet, so the text goes to the clipboard. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (await setStringAsync(message)) return 'copied';
  throw new Error(t("This browser can't copy it. Select the text and copy it yourself."));
}
