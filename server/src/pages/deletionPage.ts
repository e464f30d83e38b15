import { randomUUID } from 'node:crypto';
import { type ApiError, RateLimitError } from '../errors';
import { type Html, html } from './html';
import { buildPageUrl, type PageContext, renderLayout } from './layout';
import { DELETION_TEXT } from './text/deletion';

/** What the visitor typed, and why it was refused. */
export interface DeletionForm {
  email?: string;
  code?: string;
  error?: ApiError;
}

type FieldName = 'email' | 'code';

const INPUT_ATTRIBUTES: Record<FieldName, Html> = {
  // type="email" would let the browser refuse a Turkish keyboard's İ, which the server accepts.
  email: html`inputmode="email" autocomplete="email" autocapitalize="none"`,
  code: html`inputmode="numeric" autocomplete="one-time-code"`,
};

function describeError(
  { language }: PageContext,
  fieldName: FieldName,
  error: ApiError,
): string {
  const text = DELETION_TEXT[language];
  if (error instanceof RateLimitError) {
    return text.formatRateLimit(Math.ceil(error.retryAfterSeconds / 60));
  }
  return error.code === 'unavailable'
    ? text.unavailable
    : text.fields[fieldName].invalid;
}

function renderField(
  page: PageContext,
  name: FieldName,
  { error, ...values }: DeletionForm,
): Html {
  const { label } = DELETION_TEXT[page.language].fields[name];
  return html`
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${values[name] ?? ''}"
      required
      ${INPUT_ATTRIBUTES[name]}
      ${error ? html`aria-invalid="true" aria-describedby="error"` : ''}
    />
    ${error ? html`<p id="error" role="alert">${describeError(page, name, error)}</p>` : ''}
  `;
}

export function renderEmailStep(page: PageContext, form: DeletionForm): string {
  const text = DELETION_TEXT[page.language];
  return renderLayout(
    page,
    html`
      <p>${text.consequences}</p>
      <p>${text.instructions}</p>
      <form method="post">
        ${renderField(page, 'email', form)}
        <button>${text.sendCode}</button>
      </form>
    `,
  );
}

export function renderCodeStep(page: PageContext, form: DeletionForm): string {
  const text = DELETION_TEXT[page.language];
  const { email = '' } = form;
  // With the attempt id, a form that is submitted twice succeeds twice.
  return renderLayout(
    page,
    html`
      <p>${text.codeSentTo} <strong>${email}</strong></p>
      <p>${text.warning}</p>
      <form method="post">
        <input type="hidden" name="email" value="${email}" />
        <input type="hidden" name="attemptId" value="${randomUUID()}" />
        ${renderField(page, 'code', form)}
        <button class="danger">${text.confirm}</button>
      </form>
      <a href="${buildPageUrl(page.name, page.language)}">${text.restart}</a>
    `,
  );
}

export function renderDoneStep(page: PageContext): string {
  return renderLayout(
    page,
    html`<p role="status">${DELETION_TEXT[page.language].done}</p>`,
  );
}
