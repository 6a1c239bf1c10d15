import escapeHtml from 'escape-html';

import { COLORS } from '../../constants/theme';
import { i18n } from '../i18n';

const STYLESHEET = `
  @page { margin: 14mm; }
  body { max-width: 720px; margin: 0 auto; padding: 12px; font: 14px/1.5 sans-serif; color: ${COLORS.text}; overflow-wrap: anywhere; }
  h1 { margin: 0 0 8px; padding-bottom: 8px; border-bottom: 3px solid ${COLORS.brand}; font-size: 22px; }
  h2 { margin: 0 0 4px; font-size: 16px; break-after: avoid; }
  section { margin-top: 20px; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  td { padding: 6px 0; border-bottom: 1px solid ${COLORS.border}; vertical-align: top; }
  td + td { padding-left: 16px; text-align: right; white-space: nowrap; }
  small { display: block; color: ${COLORS.secondary}; }
  .strong { font-weight: bold; }
`;

function renderTextElement(tagName, text) {
  return text ? `<${tagName}>${escapeHtml(text)}</${tagName}>` : '';
}

function renderRow({ label, detail, value, isStrong }) {
  return `<tr class="${isStrong ? 'strong' : ''}">
    <td>${escapeHtml(label)}${renderTextElement('small', detail)}</td>
    ${renderTextElement('td', value)}
  </tr>`;
}

function renderSection({ heading, paragraphs = [], rows }) {
  return `<section>
    ${renderTextElement('h2', heading)}
    ${paragraphs.map((text) => renderTextElement('p', text)).join('')}
    ${rows ? `<table>${rows.map(renderRow).join('')}</table>` : ''}
  </section>`;
}

/**
 * Returns a printable HTML page. Every string is plain text, and is escaped here.
 * A section is `{ heading?, paragraphs?, rows? }`; a row is `{ label, detail?, value, isStrong? }`.
 */
export function renderDocument({ title, sections }) {
  return `<!DOCTYPE html>
<html lang="${i18n.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${renderTextElement('title', title)}
    <style>${STYLESHEET}</style>
  </head>
  <body>${renderTextElement('h1', title)}${sections.map(renderSection).join('')}</body>
</html>`;
}
