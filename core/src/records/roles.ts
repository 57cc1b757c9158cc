import { coded, type Message } from '../language/message';

export const ROLES = ['admin', 'manager', 'technician', 'driver', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, Message> = {
  admin: coded('role.admin', 'Administrator'),
  manager: coded('role.manager', 'Manager'),
  technician: coded('role.technician', 'Technician'),
  driver: coded('role.driver', 'Driver'),
  viewer: coded('role.viewer', 'Viewer'),
};

export const ADMINS: readonly Role[] = ['admin'];
export const isAdmin = ({ role }: { role: Role }): boolean => ADMINS.includes(role);
export const MANAGERS: readonly Role[] = ['admin', 'manager'];
/** Those who work on assets, equipment and orders. */
export const MAINTAINERS: readonly Role[] = ['admin', 'manager', 'technician'];
/** Those who see every unit, and with it contracts and reports. */
export const OFFICE: readonly Role[] = ['admin', 'manager', 'viewer'];
export const EVERYONE_BUT_VIEWERS: readonly Role[] = ['admin', 'manager', 'technician', 'driver'];
/** For ops that only the server itself runs. */
export const SERVER_ONLY: readonly Role[] = [];

export const seesEveryUnit = (role: Role): boolean => OFFICE.includes(role);
