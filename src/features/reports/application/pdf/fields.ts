import type { TFunction } from 'i18next';

import { type Html, html } from '../../domain/html';

/** A field with no value is left blank, to fill in by hand. */
export type Field = readonly [label: string, value?: string];

/** Renders one row of labelled boxes. */
export function renderFields(...fields: Field[]): Html {
  const boxes = fields.map(
    ([label, value]) => html`<div class="field"><small>${label}</small>${value}</div>`,
  );
  return html`<div class="fields">${boxes}</div>`;
}

export function renderSignature(t: TFunction): Html {
  return html`<div class="unbroken">
    <p>${t('pdf.declaration')}</p>
    ${renderFields([t('pdf.signature')], [t('pdf.date')])}
  </div>`;
}
