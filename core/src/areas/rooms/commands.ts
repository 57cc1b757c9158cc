import { command, reaction, type Reaction } from '../../commands/command';
import { conflict } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { t } from '../../language/translate';
import { MAINTAINERS } from '../../records/roles';
import * as field from '../../values/fields';
import { isOvertaken } from '../assets/move-races';
import { assetsInRoom, isInRoom } from './room-lists';
import { nameRoom, roomIdOf, roomKey, roomMeant, spellRoom, tidyRoom } from './spelling';

const MOST_ASSETS_PLACED = 10_000;

const namedRoom = field.filledText('Room', 200).required();

/**
 * Puts up to 10,000 of a unit's assets into one of its rooms, or a new one. This is no movement between units.
 * Assets that have left the unit, are in transit or are disposed of are passed over.
 */
const placeAssets = command({
  act: phrase('move assets to another room'),
  roles: MAINTAINERS,
  payload: field.shape({
    assetIds: field
      .ids('Assets', MOST_ASSETS_PLACED)
      .min(1, coded('transfer.empty', 'Choose at least one asset'))
      .required(),
    location: namedRoom,
  }),
  run(ctx, unitId, { assetIds, location: typed }) {
    const named = [...new Set(assetIds)].map((id) => ctx.get('asset', id));
    const unit = ctx.needOwnUnit(unitId).name;
    const here = named.flatMap((asset) =>
      asset?.unitId === unitId && asset.status !== 'disposed' && !asset.transferId && !isOvertaken(ctx, asset)
        ? asset
        : [],
    );
    if (here.length === 0) conflict('room.nothingToPlace', 'None of these assets is in {unit} now', { unit });
    const location = spellRoom(ctx, unitId, typed);
    for (const { id } of here) ctx.update('asset', id, { location });
    if (here.length < named.length) {
      ctx.notice = coded(
        'room.partlyPlaced',
        '{count, plural, one {# asset was} other {# assets were}} left out: moved meanwhile, in transit or disposed of',
        { count: named.length - here.length },
      );
    }
  },
});

/**
 * Gives one of a unit's rooms another name or spelling. With the name of another of its rooms, it merges the two.
 * Changes that were made earlier under the old name, such as those of an offline device, follow the room.
 */
const renameRoom = command({
  act: phrase('rename a room'),
  roles: MAINTAINERS,
  payload: field.shape({ location: namedRoom, name: field.filledText('New name', 200).required() }),
  run(ctx, unitId, { location, name }) {
    const assets = ctx.find('asset', 'unitId', unitId);
    const old = roomMeant(ctx, unitId, location, ctx.now);
    const other = roomMeant(ctx, unitId, name, ctx.now);
    const unit = ctx.needOwnUnit(unitId).name;
    const contents = assets.filter(isInRoom(old?.name ?? location));
    if (contents.length === 0)
      conflict('room.gone', '{unit} has no room called {room}', { unit, room: tidyRoom(location) });
    const from = old ?? nameRoom(ctx, unitId, location);
    const merges = other && other.id !== from.id && assets.some(isInRoom(other.name));
    const to = merges ? other : nameRoom(ctx, unitId, name);
    if (to.id !== from.id) ctx.update('room', from.id, { becameId: to.id, renamedAt: ctx.now });
    for (const { id } of contents) ctx.update('asset', id, { location: to.name });
  },
  doubt: (ctx, unitId, { location, name }) =>
    roomKey(name) !== roomKey(location) && assetsInRoom(ctx, unitId, name).length > 0
      ? t('There is a room called {name} already. The two will become one.', { name: tidyRoom(name) })
      : null,
});

export const roomCommands = { 'unit placeAssets': placeAssets, 'unit renameRoom': renameRoom };

const historyFollowsRoom = reaction('asset', (ctx, { id, unitId, location }, before) => {
  if (before?.unitId !== unitId || before.location === location) return;
  if (roomKey(before.location) === roomKey(location)) return;
  const left = before.location ? ctx.get('room', roomIdOf(unitId, before.location)) : undefined;
  ctx.create('roomChange', ctx.newId('roomChange', id), {
    assetId: id,
    fromLocation: before.location,
    toLocation: location,
    renamed: left?.renamedAt === ctx.now,
  });
});

export const roomReactions: Reaction[] = [historyFollowsRoom];
