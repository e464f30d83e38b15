import { type Language, LANGUAGES, PAGE_PATHS } from '@kikir/common';
import { type Html, html } from './html';
import { STYLES } from './styles';
import { LAYOUT_TEXT } from './text/layout';

export type PageName = keyof typeof PAGE_PATHS;

export interface PageContext {
  name: PageName;
  language: Language;
  contactEmail: string;
}

const PAGE_NAMES = Object.keys(PAGE_PATHS) as PageName[];

export function buildPageUrl(name: PageName, language: Language): string {
  return `${PAGE_PATHS[name]}?language=${language}`;
}

export function renderMailLink(email: string): Html {
  return html`<a href="mailto:${email}">${email}</a>`;
}

function renderHeader(page: PageContext): Html {
  const links = LANGUAGES.filter(language => language !== page.language).map(
    language => html`
      <a href="${buildPageUrl(page.name, language)}" lang="${language}">
        ${LAYOUT_TEXT[language].languageName}
      </a>
    `,
  );
  return html`<header><strong>Kikir</strong>${links}</header>`;
}

function renderFooter({ language, contactEmail }: PageContext): Html {
  const links = PAGE_NAMES.map(
    name => html`
      <a href="${buildPageUrl(name, language)}">
        ${LAYOUT_TEXT[language].titles[name]}
      </a>
    `,
  );
  return html`<footer>${links}${renderMailLink(contactEmail)}</footer>`;
}

/** Returns the whole HTML document, with `content` below the page's title. */
export function renderLayout(page: PageContext, content: Html): string {
  const title = LAYOUT_TEXT[page.language].titles[page.name];
  return html`
    <!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Kikir</title>
        ${STYLES}
      </head>
      <body>
        ${renderHeader(page)}
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        ${renderFooter(page)}
      </body>
    </html>
  `.markup;
}
