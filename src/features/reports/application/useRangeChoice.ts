import { useState } from 'react';

import type { DateRange } from '@/utils/calendarDate';

import type { RangePreset } from '../domain/rangePresets';

type RangeName = RangePreset['name'] | 'custom';

export interface RangeChoice {
  /** The names to choose from. */
  names: RangeName[];
  name: RangeName;
  range: DateRange;
  selectName: (name: RangeName) => void;
  setCustomRange: (range: DateRange) => void;
}

/** Starts on the first preset, and returns to it when the chosen one is no longer in `presets`. */
export function useRangeChoice(presets: readonly [RangePreset, ...RangePreset[]]): RangeChoice {
  const [presetName, setPresetName] = useState<RangeName>();
  const [customRange, setCustomRange] = useState<DateRange>();
  const preset = presets.find(({ name }) => name === presetName) ?? presets[0];
  const range = customRange ?? preset.range;
  return {
    names: [...presets.map(({ name }) => name), 'custom'],
    name: customRange ? 'custom' : preset.name,
    range,
    selectName(name) {
      setPresetName(name);
      setCustomRange(name === 'custom' ? range : undefined);
    },
    setCustomRange,
  };
}
