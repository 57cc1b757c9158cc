import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { storedReason } from '../../language/reasons';
import { t } from '../../language/translate';
import { EVERYONE_BUT_VIEWERS, MAINTAINERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { prepareLoad, sendTransfer } from '../assets/send-transfer';
import { reasonGiven } from '../assets/system-reasons';
import type { MoveRequest, RequestStatus } from './model';
import { transferAsked } from './requests';

const someOfATransfer = sendTransfer.payload.partial();

/**
 * Asks a manager for a transfer. To ask for things, give the `toUnitId` that needs them and say what in `reason`.
 * To send things away, give `fromUnitId` and `assetIds`, and `toUnitId` if it is known.
 */
const createRequest = command({
  act: phrase('make a request'),
  roles: MAINTAINERS,
  payload: someOfATransfer.shape({
    toUnitId: field.id('Destination').nullable(),
    reason: field.filledText('Reason', 300).required(),
  }),
  run(ctx, id, { fromUnitId, toUnitId = null, assetIds, reason, reasonCode, ...terms }) {
    if (!assetIds !== !fromUnitId)
      reject('request.halfALoad', 'To send assets away, name both them and the unit that holds them');
    if (ctx.source.get('transfer', id)) reject('request.idTaken', 'This has been sent as a transfer already');
    const unitId = fromUnitId ?? toUnitId ?? reject('request.noUnit', 'Choose the unit that needs them');
    if (!fromUnitId) ctx.needOwnUnit(unitId);
    const load = assetIds && prepareLoad(ctx, assetIds, { fromUnitId: unitId, toUnitId }, terms.returnBy);
    if (load?.leftOut[0]) {
      ctx.notice = coded(
        'request.partlyMade',
        '{count, plural, one {# asset was} other {# assets were}} left out of the request. {reason}.',
        { count: load.leftOut.length, reason: load.leftOut[0].reason },
      );
    }
    ctx.create('moveRequest', id, {
      number: ctx.nextNumber('moveRequest'),
      unitId,
      toUnitId,
      ...storedReason(reasonGiven(reason, reasonCode)),
      lines: load?.lines ?? [],
      terms,
      status: 'waiting',
      note: null,
      closedAt: null,
      closedBy: null,
      unread: false,
    });
  },
  doubt(ctx, _id, { fromUnitId, assetIds }) {
    const asked = new Set(assetIds);
    const twice = (fromUnitId ? ctx.find('moveRequest', 'unitId', fromUnitId) : [])
      .flatMap(({ status, lines }) => (status === 'waiting' ? lines : []))
      .find(({ assetId }) => asked.has(assetId));
    return twice ? t('{tag} is on a request that is still waiting.', { tag: twice.tag }) : null;
  },
});

function close(ctx: Context, id: string, status: RequestStatus, note: string | null = null): MoveRequest {
  const request = ctx.need('moveRequest', id);
  if (request.status !== 'waiting') {
    conflict(
      'request.closed',
      'This request has already been {status, select, approved {approved} declined {declined} other {withdrawn}}',
      { status: request.status },
    );
  }
  const answer = { closedAt: ctx.now, closedBy: ctx.actor.id, unread: request.createdBy !== ctx.actor.id };
  return ctx.update('moveRequest', id, { status, note, ...answer }, { action: 'status' });
}

/**
 * Sends the transfer that was asked for, under the request's id. The payload is that of `transfer create`, and needs
 * only what the request left open or what is to differ.
 */
const approveRequest = command({
  act: phrase('approve a request'),
  roles: MANAGERS,
  payload: someOfATransfer,
  run(ctx, id, choices) {
    const request = close(ctx, id, 'approved');
    const asked = transferAsked(ctx, request);
    const { fromUnitId = asked.fromUnitId, toUnitId = asked.toUnitId, assetIds = asked.assetIds } = choices;
    if (!fromUnitId || assetIds.length === 0) reject('request.needsAssets', 'Choose the assets to send');
    if (!toUnitId) reject('request.needsDestination', 'Choose where the assets go');
    if ((request.lines.length > 0 ? fromUnitId : toUnitId) !== request.unitId)
      reject('request.otherUnit', 'The transfer must be for the unit that asked');
    const reason = choices.reason ?? asked.reason;
    sendTransfer.run(ctx, id, { ...asked, ...choices, fromUnitId, toUnitId, assetIds, reason });
  },
});

/** Turns a waiting request down. The asker reads the `reason`. */
const declineRequest = command({
  act: phrase('decline a request'),
  roles: MANAGERS,
  payload: field.shape({ reason: field.filledText('Reason', 300).required() }),
  run: (ctx, id, { reason }) => void close(ctx, id, 'declined', reason.trim()),
});

function needOwnRequest(ctx: Context, id: string): void {
  if (ctx.need('moveRequest', id).createdBy !== ctx.actor.id)
    reject('request.notYours', 'Only whoever made a request can do this');
}

/** Takes back one's own waiting request. */
const withdrawRequest = command({
  act: phrase('withdraw a request'),
  roles: MAINTAINERS,
  payload: field.nothing(),
  run(ctx, id) {
    needOwnRequest(ctx, id);
    close(ctx, id, 'withdrawn');
  },
});

/** Takes the answer to one's own request off Home. */
const readAnswer = command({
  act: phrase('clear the answer to a request'),
  roles: EVERYONE_BUT_VIEWERS,
  payload: field.nothing(),
  run(ctx, id) {
    needOwnRequest(ctx, id);
    ctx.update('moveRequest', id, { unread: false });
  },
});

export const requestCommands = {
  'moveRequest create': createRequest,
  'moveRequest approve': approveRequest,
  'moveRequest decline': declineRequest,
  'moveRequest withdraw': withdrawRequest,
  'moveRequest read': readAnswer,
};
