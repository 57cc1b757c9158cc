import { addDays, makeOp, type Entity, type Intent, type PushReply } from '@fmm/core';
import { expect, onTestFinished } from 'vitest';
import { ref } from '../openapi/json-schema';
import { startStandIn } from '../stand-in/stand-in';
import { descriptionOf, faultFinder } from './described-routes';
import { foundTestTown, newId, type TestClient } from '.';

/** A new organisation, in which each op that is sent must fit the API's description and be applied. */
export async function describedTown() {
  const server = await startStandIn();
  onTestFinished(server.stop);
  const town = await foundTestTown(server);
  const description = await descriptionOf(server);
  const faultsIn = faultFinder(description);

  async function send(
    name: string,
    id: string,
    payload: object = {},
    sender: TestClient = town.admin,
  ): Promise<string> {
    const op = makeOp([name, id, payload] as Intent, newId(), server.services.now());
    const { results } = await sender.json<PushReply>('/sync/ops', { ops: [op] });
    expect.soft(faultsIn(ref(name.replace(' ', '.')), op), name).toBeNull();
    expect.soft(results[0]?.result, `${name}: ${results[0]?.reason}`).toBe('applied');
    return id;
  }

  return {
    ...town,
    server,
    description,
    faultsIn,
    send,
    add: (entity: Entity, payload: object) => send(`${entity} create`, newId(), payload),
    stored: async (entity: Entity, id: string) => (await town.admin.records()).get(entity, id),
    day: (fromToday: number) => addDays(server.services.now().slice(0, 10), fromToday),
  };
}
