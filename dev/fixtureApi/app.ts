import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { accountRoutes } from './accountRoutes';
import { catalogRoutes } from './catalogRoutes';
import { faultRoutes } from './faultRoutes';
import { fileRoutes } from './fileRoutes';
import { snapshotRoutes } from './snapshotRoutes';

/** The API in memory: fixtures and fault injection, without the server's rules or live updates. */
export const fixtureApi = new Hono()
  .use(cors({ exposeHeaders: ['ETag'] }))
  .route('/', faultRoutes)
  .route('/', accountRoutes)
  .route('/', catalogRoutes)
  .route('/', fileRoutes)
  .route('/', snapshotRoutes);
