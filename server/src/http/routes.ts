import type { FastifyInstance } from 'fastify';
import { accountRoutes } from '../accounts/routes';
import { attachmentRoutes } from '../attachments/routes';
import { calendarRoutes } from '../calendar/routes';
import { historyRoutes } from '../history/routes';
import { openApiRoutes } from '../openapi/routes';
import { operationRoutes } from '../operations/routes';
import { organisationRoutes } from '../organisation/routes';
import { spreadsheetRoutes } from '../spreadsheets/routes';
import type { Services } from '../services';
import { syncRoutes } from '../sync/routes';

/** Each area's routes. They need a session unless they are marked `PUBLIC`. */
export const routes: ((app: FastifyInstance, services: Services) => void)[] = [
  accountRoutes,
  syncRoutes,
  attachmentRoutes,
  spreadsheetRoutes,
  calendarRoutes,
  historyRoutes,
  organisationRoutes,
  operationRoutes,
  openApiRoutes,
];
