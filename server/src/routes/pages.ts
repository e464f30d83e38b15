import {
  emailSchema,
  idSchema,
  LANGUAGES,
  languageSchema,
  PAGE_PATHS,
  signInCodeSchema,
  STATUS_BY_ERROR_CODE,
} from '@kikir/common';
import express, { type Express, type Request, type Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { ApiError, formatValidationError } from '../errors';
import {
  renderCodeStep,
  renderDoneStep,
  renderEmailStep,
} from '../pages/deletionPage';
import type { PageContext, PageName } from '../pages/layout';
import { renderLegalPage } from '../pages/legalPage';
import { PRIVACY_POLICY } from '../pages/text/privacy';
import { TERMS } from '../pages/text/terms';
import { sendSignInCode } from '../services/auth/signInCodes';
import { requestDeletionByCode } from '../services/deletion/deletionRequests';

/** The fields as typed, to fill the form in again. Only the second step has `code`. */
const typedFieldsSchema = z
  .object({ email: z.string(), code: z.string() })
  .partial()
  .catch({});

const deletionFormSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema.optional(),
  attemptId: idSchema.optional(),
});

/** Takes the language from the query, or else from the browser. */
function getPageContext(
  { settings }: ServerContext,
  request: Request,
  name: PageName,
): PageContext {
  const language = languageSchema
    .catch('en')
    .parse(request.query.language ?? request.acceptsLanguages(...LANGUAGES));
  return { name, language, contactEmail: settings.contactEmail };
}

/** Carries out the submitted step, and returns the page of the next one. */
async function submitDeletionForm(
  context: ServerContext,
  page: PageContext,
  { body, ip: ipAddress }: Request,
): Promise<string> {
  const { data, error } = deletionFormSchema.safeParse(body);
  if (error) {
    throw new ApiError('invalid_input', formatValidationError(error));
  }
  const { email, code, attemptId } = data;
  if (code === undefined) {
    await sendSignInCode(context, {
      email,
      language: page.language,
      ipAddress,
    });
    return renderCodeStep(page, { email });
  }
  await requestDeletionByCode(context, { email, code, attemptId, ipAddress });
  return renderDoneStep(page);
}

async function handleDeletionForm(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const page = getPageContext(context, request, 'deleteAccount');
  response.setHeader('Cache-Control', 'no-store');
  try {
    response.send(await submitDeletionForm(context, page, request));
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.code === 'unavailable') {
      context.logger.error({ err: error }, 'deletion form failed');
    }
    const fields = typedFieldsSchema.parse(request.body);
    const renderStep =
      fields.code === undefined ? renderEmailStep : renderCodeStep;
    response
      .status(STATUS_BY_ERROR_CODE[error.code])
      .send(renderStep(page, { ...fields, error }));
  }
}

export function registerPageRoutes(app: Express, context: ServerContext): void {
  app.get(PAGE_PATHS.terms, (request, response) => {
    const page = getPageContext(context, request, 'terms');
    response.send(renderLegalPage(page, TERMS[page.language]));
  });

  app.get(PAGE_PATHS.privacy, (request, response) => {
    const page = getPageContext(context, request, 'privacy');
    response.send(renderLegalPage(page, PRIVACY_POLICY[page.language]));
  });

  app.get(PAGE_PATHS.deleteAccount, (request, response) => {
    const page = getPageContext(context, request, 'deleteAccount');
    response.send(renderEmailStep(page, {}));
  });

  app.post(
    PAGE_PATHS.deleteAccount,
    express.urlencoded(),
    (request, response) => handleDeletionForm(context, request, response),
  );
}
