import { type Html, html } from './html';
import { type PageContext, renderLayout, renderMailLink } from './layout';
import { LAYOUT_TEXT } from './text/layout';

/** A paragraph, or the items of a list. */
type Block = string | string[];

export interface LegalDocument {
  introduction: string;
  sections: { heading: string; blocks: Block[] }[];
  /** Precedes the contact address. */
  contactPrompt: string;
}

function renderBlock(block: Block): Html {
  if (typeof block === 'string') {
    return html`<p>${block}</p>`;
  }
  return html`
    <ul>
      ${block.map(item => html`<li>${item}</li>`)}
    </ul>
  `;
}

export function renderLegalPage(
  page: PageContext,
  { introduction, sections, contactPrompt }: LegalDocument,
): string {
  return renderLayout(
    page,
    html`
      <p>${introduction}</p>
      ${sections.map(
        ({ heading, blocks }) => html`
          <h2>${heading}</h2>
          ${blocks.map(renderBlock)}
        `,
      )}
      <h2>${LAYOUT_TEXT[page.language].contactHeading}</h2>
      <p>${contactPrompt} ${renderMailLink(page.contactEmail)}</p>
    `,
  );
}
