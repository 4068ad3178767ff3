export interface ChartBar {
  label: string;
  valueText: string;
  /** What a screen reader says for the bar, with no abbreviations. */
  description: string;
  /** Sets the bar's length. A value of 0 or less draws only a baseline. */
  value: number;
  /** The part of the bar in the accent colour. It is clamped to the range from 0 to 1. */
  accentFraction: number;
}

export interface BarLayoutProps {
  bars: readonly ChartBar[];
  /** The value of a bar of full length. Greater than 0. */
  maxValue: number;
}
