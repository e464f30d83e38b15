import { promisify } from 'node:util';
import { LIMITS, type Route } from '@kikir/common';
import express, { type Request, type Response } from 'express';
import {
  ApiError,
  createBodyTooLargeError,
  formatValidationError,
} from '../errors';

/** Reads the request stream into `request.body`. */
export type BodyReader = (
  request: Request,
  response: Response,
) => Promise<void>;

// Parsing every Content-Type keeps a mislabelled body from being silently ignored.
const parseJsonBody: BodyReader = promisify(
  express.json({ limit: LIMITS.maxJsonBodyBytes, type: () => true }),
);

/** The body parsers report an error only after the whole body has arrived, so readers check this first. */
export function getDeclaredBodyBytes(request: Request): number {
  return Number(request.headers['content-length'] ?? 0);
}

export const readJsonBody: BodyReader = async (request, response) => {
  if (getDeclaredBodyBytes(request) > LIMITS.maxJsonBodyBytes) {
    throw createBodyTooLargeError(LIMITS.maxJsonBodyBytes);
  }
  await parseJsonBody(request, response);
};

/** Validates the path parameters together with the query (GET) or the body. */
export function parseInput(route: Route, request: Request): object {
  const fields =
    route.method === 'get'
      ? request.query
      : (request.body as object | undefined);
  if (Array.isArray(fields)) {
    throw new ApiError(
      'invalid_input',
      'The request body must be a JSON object, not an array',
    );
  }
  const { data, error } = route.input.safeParse({
    ...fields,
    ...request.params,
  });
  if (error) {
    throw new ApiError('invalid_input', formatValidationError(error));
  }
  return data;
}
