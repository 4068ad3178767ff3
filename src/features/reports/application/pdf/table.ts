import type { MoneyTextContext } from '@/i18n/locale';
import { sumBy } from '@/utils/collections';

import { type Html, html } from '../../domain/html';

export interface Column<Row> {
  header: string;
  /** Only a `text` cell wraps. A `number` is aligned to the right. */
  kind: 'label' | 'text' | 'number';
  formatCell: (row: Row) => string | undefined;
  /** Shown when `formatCell` returns undefined. */
  emptyText?: string;
  formatTotal?: (rows: readonly Row[]) => string;
}

interface TableOptions<Row> {
  /** Adds a last row with this label and each column's total. */
  totalLabel?: string;
  /** Returns text to print under a row, across all columns. */
  formatDetail?: (row: Row) => string;
  isMuted?: (row: Row) => boolean;
}

/** A row whose value is undefined has an empty cell and adds nothing to the total. */
export function createSumColumn<Row>(
  header: string,
  getValue: (row: Row) => number | undefined,
  formatValue: (value: number) => string,
): Column<Row> {
  return {
    header,
    kind: 'number',
    formatCell(row) {
      const value = getValue(row);
      return value === undefined ? undefined : formatValue(value);
    },
    formatTotal: (rows) => formatValue(sumBy(rows, (row) => getValue(row) ?? 0)),
  };
}

export function createMoneyColumn<Row>(
  { formatter, currency }: Pick<MoneyTextContext, 'formatter' | 'currency'>,
  header: string,
  getCents: (row: Row) => number | undefined,
): Column<Row> {
  return createSumColumn(header, getCents, (cents) => formatter.formatMoney(cents, currency));
}

/** A column that is `false` is left out. Each row has its own tbody, to keep it with its detail. */
export function renderTable<Row>(
  rows: readonly Row[],
  optionalColumns: readonly (Column<Row> | false)[],
  { totalLabel, formatDetail, isMuted }: TableOptions<Row> = {},
): Html {
  const columns = optionalColumns.filter((column) => column !== false);

  function renderCells(getText: (column: Column<Row>, index: number) => string | undefined): Html {
    const cells = columns.map(
      (column, index) => html`<td class="${column.kind}">${getText(column, index)}</td>`,
    );
    return html`<tr>
      ${cells}
    </tr>`;
  }

  function renderRow(row: Row): Html {
    const detail = formatDetail?.(row);
    const detailCell = html`<td colspan="${String(columns.length)}">${detail}</td>`;
    return html`<tbody class="${isMuted?.(row) && 'muted'}">
      ${renderCells((column) => column.formatCell(row) ?? column.emptyText)}
      ${
        detail &&
        html`<tr class="detail">
          ${detailCell}
        </tr>`
      }
    </tbody>`;
  }

  function renderTotalRow(label: string): Html {
    return html`<tbody class="total">
      ${renderCells((column, index) => (index === 0 ? label : column.formatTotal?.(rows)))}
    </tbody>`;
  }

  const headerCells = columns.map(({ kind, header }) => html`<th class="${kind}">${header}</th>`);
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    ${rows.map(renderRow)} ${totalLabel && renderTotalRow(totalLabel)}
  </table>`;
}
