import { accountRoutes } from '../accounts/routes';
import { attachmentRoutes } from '../attachments/routes';
import { calendarRoutes } from '../calendar/routes';
import { exportRoutes } from '../exports/routes';
import { historyRoutes } from '../history/routes';
import { openApiRoutes } from '../openapi/routes';
import { operationRoutes } from '../operations/routes';
import { organisationRoutes } from '../organisation/routes';
import { spreadsheetRoutes } from '../spreadsheets/routes';
import type { Services } from '../services';
import { syncRoutes } from '../sync/routes';
import type { Api } from './route-schema';

/** Each area's routes. The description comes first, to hear of all the others. */
export const routes: ((app: Api, services: Services) => void)[] = [
  openApiRoutes,
  accountRoutes,
  syncRoutes,
  attachmentRoutes,
  spreadsheetRoutes,
  exportRoutes,
  calendarRoutes,
  historyRoutes,
  organisationRoutes,
  operationRoutes,
];
