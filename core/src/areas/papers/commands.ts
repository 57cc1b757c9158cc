import type { InferType } from 'yup';
import { command, reaction, type Reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { signatureField } from '../../documents/signature';
import { inLanguage, languageAtHand } from '../../language/language';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import * as field from '../../values/fields';
import { kindOfPaper } from './kinds';
import { letterheadOf, setLetterhead } from './letterhead';
import { PAPER_KINDS, type Letterhead, type Paper } from './model';
import { frozenDocument } from './papers';

const MOST_SIGNATURES = 10;

const paperFields = field.shape({
  kind: field.choice('Kind', PAPER_KINDS).required(),
  // What the signer's device showed. The organisation may have changed these by the time the op arrives.
  locale: field.text('Language', 20).matches(/^[a-z]{2,3}(-([A-Z]{2}|\d{3}))?$/, {
    message: coded('paper.badLocale', 'Language must be a tag such as pt-BR'),
  }),
  crestId: field.id('Crest').nullable(),
  wordingId: field.id('Wording').nullable(),
});

function letterheadSeen(ctx: Context, part: Letterhead['part'], id: string | null | undefined) {
  if (id === undefined) return letterheadOf(ctx, part);
  return ctx.find('letterhead', 'part', part).find((version) => version.id === id);
}

/** The record's paper, frozen now unless it was before. */
function keepPaper(ctx: Context, id: string, seen: InferType<typeof paperFields>): Paper {
  const { kind, locale = ctx.organisation.language } = seen;
  const rules = kindOfPaper(kind);
  const source = ctx.need(kind, id);
  if (!rules.roles.includes(ctx.actor.role)) reject('paper.notYours', 'Your role may not sign this paper');
  ctx.needDetails(kind, id);
  const kept = ctx.get('paper', id);
  if (kept) return kept.kind === kind ? kept : reject('paper.ofAnotherKind', 'This paper is of another kind');
  const obstacle = rules.obstacle?.(source);
  if (obstacle) reject(obstacle);
  const wording = letterheadSeen(ctx, kind, seen.wordingId)?.text;
  const fields = {
    kind,
    sourceId: id,
    fixedAt: ctx.now,
    document: inLanguage(languageAtHand(locale), () =>
      frozenDocument({ ...rules.document(ctx, source, ctx.organisation, ctx.now), wording }, ctx.organisation),
    ),
    crestId: letterheadSeen(ctx, 'crest', seen.crestId)?.id ?? null,
    signatures: [],
  };
  return ctx.revive('paper', id, fields) ?? ctx.create('paper', id, fields);
}

/**
 * Signs the paper of the record whose id is given, and fixes its words for good if this is the first signature.
 * `party` counts the paper's lines to sign on, from 0. A null `drawing` signs with the typed name.
 */
const signPaper = command({
  act: phrase('sign a paper'),
  roles: MAINTAINERS,
  payload: paperFields.shape({
    party: field.whole('Line to sign on', 0, MOST_SIGNATURES).required(),
    signature: signatureField.required(),
  }),
  run(ctx, id, { party, signature: { name, drawing }, ...seen }) {
    const { document, signatures } = keepPaper(ctx, id, seen);
    if (party >= document.parties.length) reject('paper.noSuchLine', 'This paper has no such line to sign on');
    const signature = { name: name.trim(), drawing, party, at: ctx.now, userId: ctx.actor.id };
    // Two people may sign one line while apart, and both are kept. The same signature counts once.
    if (signatures.some((each) => each.party === party && each.name === signature.name && each.drawing === drawing))
      return;
    if (signatures.length >= MOST_SIGNATURES)
      reject('paper.full', 'A paper can have at most {limit} signatures', { limit: MOST_SIGNATURES });
    ctx.update('paper', id, { signatures: [...signatures, signature] });
  },
});

/** Fixes the words of a record's paper, so that its scan can be attached with `parentType: "paper"` and the same id. */
const keepForScan = command({
  act: phrase('keep a signed paper'),
  roles: MAINTAINERS,
  payload: paperFields,
  run: (ctx, id, seen) => void keepPaper(ctx, id, seen),
});

export const paperCommands = {
  'letterhead create': setLetterhead,
  'paper sign': signPaper,
  'paper keep': keepForScan,
};

const paperHoldsItsRecord = PAPER_KINDS.map((kind) =>
  reaction(kind, (ctx, { id, deletedAt }) => {
    if (deletedAt && ctx.find('paper', 'sourceId', id).length > 0)
      reject('paper.holdsRecord', "Its paper is signed, so it can't be deleted");
  }),
);

/** A scan that failed, or that its author takes back unsent, may go, and a paper that then has no signature of either kind was never signed. */
const scanStays = reaction('attachment', (ctx, { parentType, parentId, deletedAt, uploadState, createdBy }) => {
  if (parentType !== 'paper' || !deletedAt) return;
  const mayGo = uploadState === 'failed' || (uploadState === 'pending' && createdBy === ctx.actor.id);
  if (!mayGo) reject('paper.scanStays', "The scan of a signed paper can't be removed");
  const isBare = ctx.get('paper', parentId)?.signatures.length === 0;
  if (isBare && ctx.find('attachment', 'parentId', parentId).length === 0) ctx.remove('paper', parentId);
});

export const paperReactions: Reaction[] = [...paperHoldsItsRecord, scanStays];
