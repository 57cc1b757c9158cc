import { coded } from '../../language/message';
import * as field from '../../values/fields';

/** Any tag will do, since a device and its server may offer different ones. A reader falls back on the nearest. */
export const languageField = field.text('Language', 35).matches(/^[a-z]{2,3}(-[A-Za-z\d]{2,8})*$/, {
  message: coded('language.notATag', 'Language must be a tag such as en, es or pt-BR'),
});
