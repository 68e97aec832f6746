import escapeHtml from 'escape-html';

import { AMOUNT_COLUMNS, TEXT_COLUMNS } from './statement.js';

const STYLE = `
@page { size: A4; margin: 14mm; }
body { font: 9pt/1.4 system-ui, sans-serif; color: #1e293b; margin: 0; }
h1 { font-size: 20pt; color: #173b6c; margin: 0; }
header { border-bottom: 3px solid #f28c28; padding-bottom: 8pt; margin-bottom: 10pt; }
p { margin: 2pt 0; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 4pt; text-align: start; vertical-align: top; border-bottom: 1px solid #d9e2ec; }
th { color: #173b6c; border-bottom: 1.5pt solid #173b6c; }
small { display: block; color: #5e6e84; font-size: 7pt; white-space: nowrap; }
.date, .figure { white-space: nowrap; }
.details { overflow-wrap: anywhere; }
.figure { text-align: right; font-variant-numeric: tabular-nums; }
.edge { font-weight: 700; }`;

// The reference goes under the details, which leaves a portrait page room for the amounts.
const COLUMNS = [...TEXT_COLUMNS.filter((column) => column !== 'reference'), ...AMOUNT_COLUMNS];

const classOf = (column) => (AMOUNT_COLUMNS.includes(column) ? 'figure' : column);
const isolated = (text = '') => `<bdi>${escapeHtml(text)}</bdi>`;

function tableRow(line) {
  const cells = COLUMNS.map((column) => {
    const under = column === 'details' ? `<small>${isolated(line.reference)}</small>` : '';
    return `<td class="${classOf(column)}">${isolated(line[column])}${under}</td>`;
  });
  return `<tr${line.date ? '' : ' class="edge"'}>${cells.join('')}</tr>\n`;
}

/** The stages of a pipeline that writes a statement as a page to print or turn into a PDF. */
export function statementAsPage({ month, provider, lines, t }) {
  const { displayName, currency, timeZone } = provider;
  const word = (key, values) => escapeHtml(t(`statement.${key}`, values));
  const monthName = new Date(`${month}-01`).toLocaleDateString(word('locale'), {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const title = word('title', { month: monthName });
  const heads = COLUMNS.map((column) => `<th class="${classOf(column)}">${word(column)}</th>`);

  async function* parts() {
    yield `<!doctype html><html lang="${word('locale')}" dir="${word('direction')}">
<meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>
<header><h1>${title}</h1><p><b>${isolated(displayName)}</b></p>
<p>${word('basis', { currency, timeZone })}</p></header>
<table><thead><tr>${heads.join('')}</tr></thead><tbody>\n`;
    for await (const line of lines) yield tableRow(line);
    yield '</tbody></table></html>\n';
  }
  return [parts()];
}
