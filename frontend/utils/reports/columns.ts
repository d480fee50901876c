type Figure<Row> = { [Key in keyof Row]: Row[Key] extends number ? Key : never }[keyof Row];

/** A row, or the totals under the rows, which may leave a column blank. */
export type Figures<Row> = Partial<Record<Figure<Row>, unknown>>;

export interface Column<Row> {
  heading: string;
  of: Figure<Row>;
  show: (figure: number) => string;
}

const DIGIT_WIDTH = 8.5;
const LETTER_WIDTH = 7;
const GAP = 10;
const NAME_WIDTH = 96;

export function textOf<Row>({ of, show }: Column<Row>, figures: Figures<Row>): string {
  const figure = figures[of];
  return typeof figure === 'number' ? show(figure) : '';
}

/** How wide each column must be so that no figure breaks, and whether that is more than the room. */
export function fitColumns<Row>(
  columns: Column<Row>[],
  rows: Figures<Row>[],
  room: number,
  fontScale: number,
): { widths: number[]; stacked: boolean } {
  const widths = columns.map((column) => {
    const figures = rows.map((row) => textOf(column, row).length * DIGIT_WIDTH);
    const words = column.heading.split(' ').map((word) => word.length * LETTER_WIDTH);
    return Math.max(...figures, ...words) * fontScale + GAP;
  });
  return { widths, stacked: widths.reduce((sum, width) => sum + width, NAME_WIDTH) > room };
}
