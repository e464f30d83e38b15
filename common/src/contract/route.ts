import { z } from 'zod';

/**
 * Who may call a route: anyone (`public`), any signed-in account (`session`),
 * an account that has chosen its handle (`member`), or `staff`.
 */
export type RouteAccess = 'public' | 'session' | 'member' | 'staff';

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: RouteAccess;
  /** One flat object: the `:name` parameters of `path`, plus the query (GET) or the body. */
  input: z.ZodType<object, object>;
  output: z.ZodType;
}

export type RouteTable = Record<string, Route>;

export interface EncodedRequest {
  method: Route['method'];
  path: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

export const noInputSchema = z.object({});

/** The route responds with 204. */
export const noContentSchema = z.void();

/** Splits a route's flat `input` into the path, query and body of its HTTP request. */
export function encodeRequest(
  { method, path: pathPattern }: Route,
  input: object,
): EncodedRequest {
  const fields: Record<string, unknown> = { ...input };
  const path = pathPattern.replace(/:(\w+)/g, (_match, name: string) => {
    const value = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return value;
  });
  if (Object.keys(fields).length === 0) {
    return { method, path };
  }
  return method === 'get'
    ? { method, path, query: fields }
    : { method, path, body: fields };
}
