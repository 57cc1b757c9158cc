import { command } from '../../commands/command';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { ADMINS } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import { compareKeys } from '../../values/text';
import { PAPER_KINDS, type Letterhead } from './model';

/** In pixels: 300 to the inch, at the size at which it is printed. */
export const LONGEST_CREST_SIDE = 320;
const LONGEST_CREST = 120_000;

// Each format's first bytes, as Base64. SVG is left out, since it can carry scripts.
const PICTURE = /^data:image\/(?:jpeg;base64,\/9j\/|png;base64,iVBORw0KGgo)[A-Za-z0-9+/]+={0,2}$/;

/** The version in force. */
export const letterheadOf = (db: Reader, part: Letterhead['part']): Letterhead | undefined =>
  [...db.find('letterhead', 'part', part)].sort((a, b) => compareKeys(a.createdAt + a.id, b.createdAt + b.id)).at(-1);

/**
 * Sets the crest (`image`, a JPEG or PNG as a `data:` address) or the wording of one kind of paper (`text`).
 * With neither, that part is taken off. Papers that are signed already keep what they had.
 */
export const setLetterhead = command({
  act: phrase('change the crest or wording of papers'),
  roles: ADMINS,
  payload: field.shape({
    part: field.choice('Kind', ['crest', ...PAPER_KINDS] as const).required(),
    image: field
      .text('Crest', LONGEST_CREST)
      .matches(PICTURE, { message: coded('crest.notPicture', 'The crest must be a JPEG or PNG picture') })
      .nullable(),
    text: field.text('Wording', field.LONG_TEXT).nullable(),
  }),
  run(ctx, id, { part, image = null, text }) {
    if (part === 'crest' ? text : image)
      reject('letterhead.wrongPart', 'Only the crest is a picture, and only wording is text');
    ctx.create('letterhead', id, { part, image, text: text?.trim() || null });
  },
});
