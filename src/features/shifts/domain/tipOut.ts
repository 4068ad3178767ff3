import type { TipOutRule } from '@/features/jobs/domain/job.types';
import { sumBy } from '@/utils/collections';
import { stringifyFlatRecord } from '@/utils/json';
import { roundCents } from '@/utils/money';

import { calculateNetTipsCents, hasTips, type TipAmounts } from './netTips';
import type { Shift, TipOutItem } from './shift.types';

interface CategorySales {
  category: string;
  salesCents: number | undefined;
}

/** The amounts that tip-out rules take a percentage of. */
export interface TipOutBasis extends Pick<
  Shift,
  'cashTipsCents' | 'cardTipsCents' | 'salesCents' | 'pool'
> {
  categorySales: readonly CategorySales[];
  /** The smallest amount that the currency has. */
  unitCents: number;
}

export function areTipOutRulesEqual(
  first: readonly TipOutRule[],
  second: readonly TipOutRule[],
): boolean {
  return first.map(stringifyFlatRecord).join() === second.map(stringifyFlatRecord).join();
}

export function listItemRules(items: readonly TipOutItem[]): TipOutRule[] {
  return items.map(({ rule }) => rule);
}

function getSalesCategory(rule: TipOutRule): string | undefined {
  return rule.kind === 'pctSales' ? rule.salesCategory : undefined;
}

/** Lists each part of sales that `rules` use, once. */
export function listSalesCategories(rules: readonly TipOutRule[]): string[] {
  return [...new Set(rules.flatMap((rule) => getSalesCategory(rule) ?? []))];
}

/** Lists the parts of sales for which `items` hold an amount. */
export function listCategorySales(items: readonly TipOutItem[]): CategorySales[] {
  return listSalesCategories(listItemRules(items))
    .map((category) => ({
      category,
      salesCents: items.find(({ rule }) => getSalesCategory(rule) === category)?.categorySalesCents,
    }))
    .filter(({ salesCents }) => salesCents !== undefined);
}

function calculatePercentCents(percent: number, unitCents: number, basisCents = 0): number {
  return roundCents((basisCents * percent) / 100 / unitCents) * unitCents;
}

function calculateTipOutItem(rule: TipOutRule, basis: TipOutBasis): TipOutItem {
  if (rule.kind === 'fixed') return { rule, amountCents: rule.amountCents };
  if (rule.kind === 'pctTips') {
    const tipsCents = calculateNetTipsCents({ ...basis, tipOutCents: 0 });
    return { rule, amountCents: calculatePercentCents(rule.percent, basis.unitCents, tipsCents) };
  }
  if (rule.salesCategory === undefined)
    return {
      rule,
      amountCents: calculatePercentCents(rule.percent, basis.unitCents, basis.salesCents),
    };

  const categorySalesCents = basis.categorySales.find(
    ({ category }) => category === rule.salesCategory,
  )?.salesCents;
  const amountCents = calculatePercentCents(rule.percent, basis.unitCents, categorySalesCents);
  return { rule, categorySalesCents, amountCents };
}

/** Each item is rounded, because each recipient is paid separately. */
export function calculateTipOut(
  rules: readonly TipOutRule[],
  basis: TipOutBasis,
): { items: TipOutItem[]; totalCents: number } {
  const items = rules.map((rule) => calculateTipOutItem(rule, basis));
  return { items, totalCents: sumBy(items, ({ amountCents }) => amountCents) };
}

/** A tip-out of over twice the tips is probably mistyped. With no tips, they may be paid later. */
export function isTipOutImplausible(tips: TipAmounts): boolean {
  return hasTips(tips) && tips.tipOutCents > 2 * calculateNetTipsCents({ ...tips, tipOutCents: 0 });
}
