export interface Scale {
  /** Round figures at equal steps, lowest first. Zero is always among them. */
  ticks: number[];
  /** Where a value lies along the axis, from 0 to 100. */
  percent: (value: number) => number;
}

const ROUND_STEPS = [1, 2, 2.5, 3, 4, 5, 10];

/** An axis of about `steps` steps that holds every value. Each tick is a whole number of `unit`s. */
export function scaleFor(values: readonly number[], steps: number, unit: number): Scale {
  const least = Math.min(0, ...values) / unit;
  const most = Math.max(0, ...values) / unit;
  const rough = Math.max(1, (most - least) / steps);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = Math.min(
    ...ROUND_STEPS.map((round) => round * power).filter(
      (size) => size >= rough && Number.isInteger(size),
    ),
  );
  const first = Math.floor(least / step);
  const count = Math.max(1, Math.ceil(most / step) - first);
  return {
    ticks: Array.from({ length: count + 1 }, (_, index) => (first + index) * step * unit),
    percent: (value) => ((value / unit / step - first) / count) * 100,
  };
}
