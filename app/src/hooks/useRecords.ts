import { roleMay, type DeviceView, type OpName, type Organisation, type User } from '@fmm/core';
import { useContext } from 'react';
import { PastContext } from '../context/PastContext';
import { useDeviceState } from './sync/useDeviceState';

/**
 * The records on this device with its unsent changes on top, and within a `PastOf` the fetched past beneath.
 * A new value comes with each change.
 */
export function useRecords(): DeviceView {
  const own = useDeviceState((state) => state.view);
  return useContext(PastContext).view ?? own;
}

// Screens are shown only once the copy holds both of these.
export const useOrganisation = (): Organisation =>
  useDeviceState(({ view }) => view.get('organisation', view.actor.orgId) as Organisation);

export const useMe = (): User => useDeviceState(({ view }) => view.get('user', view.actor.id) as User);

/** Whether this person's role has an op at all. For one record, ask `useChanges().allows`. */
export function useRoleMay(): (name: OpName) => boolean {
  const role = useDeviceState(({ view }) => view.actor.role);
  return (name) => roleMay(role, name);
}
