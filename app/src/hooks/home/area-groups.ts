import { coded, t, type Message, type Role } from '@fmm/core';
import type { AreaGroup, AreaTile } from '../../types/home';

const NAMES: Record<AreaGroup, Message> = {
  maintenance: coded('areaGroup.maintenance', 'Maintenance'),
  assets: coded('areaGroup.assets', 'Property'),
  fleet: coded('areaGroup.fleet', 'Vehicles'),
  office: coded('areaGroup.office', 'Oversight'),
  organisation: coded('areaGroup.organisation', 'Administration'),
};

const DAILY_WORK: Record<Role, AreaGroup> = {
  admin: 'maintenance',
  manager: 'maintenance',
  technician: 'maintenance',
  driver: 'fleet',
  viewer: 'office',
};

export interface TileGroup {
  name: string;
  tiles: AreaTile[];
}

/** The groups that have a tile, with this role's daily work first. */
export function tileGroups(tiles: readonly AreaTile[], role: Role): TileGroup[] {
  return [...new Set([DAILY_WORK[role], ...(Object.keys(NAMES) as AreaGroup[])])]
    .map((group) => ({ name: t(NAMES[group]), tiles: tiles.filter((tile) => tile.group === group) }))
    .filter((group) => group.tiles.length > 0);
}
