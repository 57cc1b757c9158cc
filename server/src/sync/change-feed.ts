import { FORMAT, groupBy, windowMonthAt, type Actor, type ChangeEvent, type Instant, type User } from '@fmm/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../storage/database';
import { LARGEST_LIVE_CHANGE, readChanges, type Changes } from './changes';
import { readCounter } from './counter';
import { formatCursor, scopeOf } from './cursor';
import { sourceAround, VisibleChanges } from './visible-changes';

const MOST_RECORDS_IN_AN_EVENT = 200;

export interface Listener {
  actor: User;
  sessionHash: string;
  send(event: 'ready' | 'change', data: string): void;
  close(): void;
}

interface Seat {
  actor: Actor;
  scope: string;
  /** The cursor of the last event that it was sent. */
  cursor: string;
  position: number;
}

interface Room {
  seats: Map<Listener, Seat>;
  head?: { epoch: string; position: number };
  turn: Promise<void>;
}

/** Sends each commit to the connected devices that may see some of it. */
export class ChangeFeed {
  private readonly rooms = new Map<string, Room>();

  constructor(
    private readonly database: Database,
    private readonly now: () => Instant,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Gives the function that takes the listener off again. */
  join(listener: Listener): () => void {
    const { orgId } = listener.actor;
    const room: Room = this.rooms.get(orgId) ?? { seats: new Map(), turn: Promise.resolve() };
    this.rooms.set(orgId, room);
    this.inTurn(room, async () => {
      const { epoch, position } = await readCounter(this.database, orgId);
      if (room.seats.size === 0) room.head = { epoch, position };
      const { actor } = listener;
      const scope = scopeOf(actor);
      const cursor = formatCursor({ epoch, scope, position, floor: 0 });
      room.seats.set(listener, { actor, scope, cursor, position });
      await this.refreshPeople(orgId, room, [listener]);
      listener.send('ready', JSON.stringify({ cursor }));
    });
    return () => this.inTurn(room, async () => void room.seats.delete(listener));
  }

  /** Call after a commit. Without `changes`, or if others came between, they are read from the database. */
  publish(orgId: string, changes?: Changes): void {
    const room = this.rooms.get(orgId);
    if (room) this.inTurn(room, () => this.deliver(orgId, room, changes));
  }

  /** Ends the streams of one session, or all of them. */
  disconnect(sessionHash?: string): void {
    for (const room of this.rooms.values()) {
      this.inTurn(room, async () => {
        for (const listener of room.seats.keys()) {
          if (!sessionHash || listener.sessionHash === sessionHash) listener.close();
        }
      });
    }
  }

  private async deliver(orgId: string, room: Room, known: Changes | undefined): Promise<void> {
    if (!room.head || room.seats.size === 0) return;
    const { epoch, position: after } = room.head;
    let changes = known?.after === after ? known : undefined;
    const position = changes?.upTo ?? (await readCounter(this.database, orgId)).position;
    if (position <= after) return;
    if (!changes && position - after <= LARGEST_LIVE_CHANGE) {
      changes = await readChanges(this.database, orgId, { after, upTo: position });
    }
    room.head = { epoch, position };
    const peopleChanged =
      changes?.records.some(({ entity, records }) => entity === 'user' && records.length > 0) ?? true;
    if (peopleChanged) await this.refreshPeople(orgId, room, [...room.seats.keys()]);

    const source = changes && sourceAround(changes, this.database, orgId);
    const windowMonth = windowMonthAt(this.now());
    // People with the same role and units are told the same, unless the change is about people.
    const alike = groupBy(
      [...room.seats].filter(([, seat]) => seat.position < position),
      ([, seat]) => `${seat.scope} ${seat.cursor} ${peopleChanged ? seat.actor.id : ''}`,
    );
    for (const seats of alike.values()) {
      const [[, { actor, scope, cursor: follows }]] = seats as [[Listener, Seat]];
      const cursor = formatCursor({ epoch, scope, position, floor: 0 });
      let event: ChangeEvent = { cursor };
      if (changes && source && follows.includes(`.${scope}.`)) {
        const visible = new VisibleChanges(actor, { windowMonth });
        await visible.add(changes, source);
        if (visible.size === 0) continue;
        if (visible.size <= MOST_RECORDS_IN_AN_EVENT) {
          const flags = { format: FORMAT, more: false, reset: false, filling: false, windowMonth };
          event = { ...visible.asPage(), ...flags, follows, cursor, epoch, position, serverTime: this.now() };
        }
      }
      const data = JSON.stringify(event);
      for (const [listener, seat] of seats) {
        Object.assign(seat, { cursor, position });
        listener.send('change', data);
      }
    }
  }

  /** A new role or new units hold for a stream at once, and a deactivated person's stream ends. */
  private async refreshPeople(orgId: string, room: Room, listeners: Listener[]): Promise<void> {
    const { tables, db } = this.database;
    const values = listeners.map(({ actor }) => actor.id);
    const users = (await tables.load(db, orgId, 'user', { field: 'id', values })) as unknown as User[];
    const byId = new Map(users.map((user) => [user.id, user]));
    for (const listener of listeners) {
      const user = byId.get(listener.actor.id);
      const seat = room.seats.get(listener);
      if (seat && user?.active && !user.deletedAt && user.deactivations === listener.actor.deactivations) {
        Object.assign(seat, { actor: user, scope: scopeOf(user) });
      } else {
        room.seats.delete(listener);
        listener.close();
      }
    }
  }

  private inTurn(room: Room, work: () => Promise<void>): void {
    room.turn = room.turn.then(work).catch((error: unknown) => {
      // A stream that may have missed a change is ended, so that its device reconnects and pulls.
      this.log.error({ err: error }, 'Live changes could not be sent');
      for (const listener of room.seats.keys()) listener.close();
    });
  }
}
