import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

export function organisationRoutes(_app: FastifyInstance, _services: Services): void {}
