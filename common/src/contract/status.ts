import { z } from 'zod';
import { noInputSchema, type RouteTable } from './route';

export const statusRoutes = {
  getHealth: {
    method: 'get',
    path: '/health',
    access: 'public',
    input: noInputSchema,
    output: z.strictObject({ status: z.literal('ok') }),
  },
  getServerInfo: {
    method: 'get',
    path: '/info',
    access: 'public',
    input: noInputSchema,
    output: z.strictObject({ contactEmail: z.string() }),
  },
} as const satisfies RouteTable;

/** The server's HTML pages. Each takes `?language=en` or `?language=tr`. */
export const PAGE_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  deleteAccount: '/delete-account',
} as const;
