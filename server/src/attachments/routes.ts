import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

export function attachmentRoutes(_app: FastifyInstance, _services: Services): void {}
