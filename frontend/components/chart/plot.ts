import type { Tone } from '../../constants/theme';
import type { Scale } from '../../utils/reports/scale';

export interface Bar {
  key: string;
  name: string;
  /** What the axis says, where the name is too long for it. */
  shortName?: string;
  value: number;
  /** Said after the value, such as a number of orders. */
  detail?: string;
}

export interface Plot {
  bars: readonly Bar[];
  scale: Scale;
  tone: Tone;
  /** The key of the bar being read. */
  chosen: string | undefined;
  onChoose: (key: string) => void;
}

export interface LabelledPlot extends Plot {
  /** Zero until the chart has been laid out. */
  width: number;
  showTick: (value: number) => string;
}

/** That of the widest characters in an amount, such as € and 4. */
const CHARACTER_WIDTH = 8.25;
const GAP = 8;

/** About how much room the longest of these axis labels needs, in points. */
export function widthOf(labels: string[]): number {
  return Math.max(...labels.map(({ length }) => length)) * CHARACTER_WIDTH + GAP;
}
