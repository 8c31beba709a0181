import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

export function mediaRoutes(_app: FastifyInstance, _services: Services): void {}
