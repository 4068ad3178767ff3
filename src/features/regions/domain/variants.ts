import { memoizeByKey } from '@/utils/memoize';

import { PUBLIC_HOLIDAYS } from './data/holidays';
import { LOCAL_MINIMUMS } from './data/localMinimums';
import { REDUCED_MINIMUMS } from './data/reducedMinimums';
import { getTableId } from './dataTables';
import type { Region } from './region.types';

type SeriesId = keyof (typeof LOCAL_MINIMUMS & typeof REDUCED_MINIMUMS & typeof PUBLIC_HOLIDAYS);
export type VariantSeriesId = Extract<SeriesId, `${string}/${string}`>;
type VariantTableId = VariantSeriesId extends `${infer TableId}/${string}` ? TableId : never;

/** A city, county, state or age band that has its own minimums or holidays inside a rule set. */
interface Variant {
  id: string;
  tableId: VariantTableId;
  seriesId: VariantSeriesId;
}

export const listVariants = memoizeByKey((ruleSetId: string): readonly Variant[] =>
  Object.keys({ ...LOCAL_MINIMUMS, ...REDUCED_MINIMUMS, ...PUBLIC_HOLIDAYS }).flatMap(
    (seriesId) => {
      const [tableId, id] = seriesId.split('/');
      return id && tableId === getTableId(ruleSetId) ? ({ id, tableId, seriesId } as Variant) : [];
    },
  ),
);

export function findVariant({ ruleSetId, variantId }: Region): Variant | undefined {
  return variantId ? listVariants(ruleSetId).find(({ id }) => id === variantId) : undefined;
}
