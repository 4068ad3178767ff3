import { type Html, html } from '../../domain/html';
import type { PageLayout } from '../../domain/pageLayout';

/** Escapes every character, so that `text` can end neither a CSS string nor the style element. */
function escapeCssText(text: string): string {
  return [...text].map((character) => `\\${character.codePointAt(0)?.toString(16)}`).join('');
}

/** The app's fonts are not available to the printer, so documents use the system's. */
export function renderStyles(
  { widthPoints, heightPoints, marginPoints }: PageLayout,
  footerText: string,
): Html {
  return html`<style>
    @page {
      size: ${`${widthPoints}pt ${heightPoints}pt`};
      margin: ${`${marginPoints}pt`};
      @bottom-left {
        content: '${escapeCssText(footerText)}';
        font: 8pt sans-serif;
      }
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        font: 8pt sans-serif;
      }
    }
    * {
      box-sizing: border-box;
    }
    body {
      margin: 0 1pt;
      color: #1a1a1a;
      font:
        9.5pt/1.4 'Helvetica Neue',
        Roboto,
        Arial,
        sans-serif;
      overflow-wrap: break-word;
    }
    header {
      border-bottom: 2pt solid #ef7725;
      margin-bottom: 12pt;
    }
    h1 {
      font-size: 19pt;
      margin: 0;
    }
    h2 {
      font-size: 13pt;
      margin: 18pt 0 4pt;
      break-after: avoid;
    }
    h3 {
      font-size: 10pt;
      margin: 14pt 0 2pt;
      break-after: avoid;
    }
    h3.period {
      font-size: 11.5pt;
      margin-top: 20pt;
      border-bottom: 1.5pt solid #ef7725;
    }
    h4 {
      font-size: 9.5pt;
      margin: 10pt 0 0;
      break-after: avoid;
    }
    h3::first-letter,
    th::first-letter {
      text-transform: uppercase;
    }
    p {
      margin: 2pt 0 6pt;
    }
    .intro {
      break-after: avoid;
    }
    small,
    .note {
      color: #555;
      font-size: 8pt;
    }
    small {
      display: block;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      font-size: 8.5pt;
      margin-bottom: 8pt;
    }
    p,
    tbody,
    tr,
    .fields,
    .unbroken {
      break-inside: avoid;
    }
    thead {
      border-bottom: 1pt solid #1a1a1a;
    }
    tbody {
      border-bottom: 0.5pt solid #ccc;
    }
    th,
    td {
      padding: 3pt 4pt;
      text-align: left;
      vertical-align: top;
    }
    th {
      vertical-align: bottom;
    }
    td {
      white-space: nowrap;
    }
    td.text,
    .detail td,
    .field {
      white-space: normal;
      overflow-wrap: anywhere;
    }
    td.text {
      min-width: 70pt;
    }
    .number {
      text-align: right;
      font-variant-numeric: tabular-nums;
    }
    .number + .text {
      padding-left: 14pt;
    }
    /* max-width keeps a long detail from taking width from the columns. */
    .detail td {
      max-width: 0;
      padding: 0 4pt 3pt 14pt;
      color: #555;
    }
    .muted {
      color: #555;
      font-style: italic;
    }
    .total {
      font-weight: bold;
      border: none;
      border-top: 1pt solid #1a1a1a;
      break-before: avoid;
    }
    .fields {
      display: flex;
      border: 0.75pt solid #777;
    }
    .fields + .fields {
      border-top: none;
    }
    .fields + :not(.fields, h2, h3) {
      margin-top: 12pt;
    }
    .field {
      flex: 1;
      min-height: 40pt;
      padding: 4pt 7pt;
      font-size: 11pt;
    }
    .field + .field {
      border-left: 0.75pt solid #777;
    }
    .highlight {
      border: 2pt solid #ef7725;
      border-radius: 6pt;
      padding: 10pt 14pt;
      margin: 12pt 0;
    }
    .highlight strong {
      display: block;
      font-size: 24pt;
    }
    .totals {
      display: flex;
      justify-content: space-between;
      gap: 14pt;
    }
    .totals b {
      display: block;
      font-size: 15pt;
      line-height: 34pt;
    }
    .reasons table,
    .reasons .detail td {
      color: inherit;
      font-size: 9.5pt;
    }
    .dense table {
      font-size: 7.5pt;
    }
    .dense .number {
      padding-left: 1pt;
    }
    .large table {
      font-size: 11pt;
      margin: 12pt 0;
    }
    .large tbody:last-child {
      font-weight: bold;
    }
    .new-page {
      break-before: page;
    }
  </style>`;
}
