import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AfterFirstPaint } from './AfterFirstPaint';

interface Props {
  /** The least that a row takes. */
  rowHeight: number;
  children: ReactElement[];
}

/** Rows on a page that scrolls. Those that cannot be in view yet are drawn just after the others. */
export function ScreenfulFirst({ rowHeight, children: rows }: Props): ReactElement {
  const fitting = Math.ceil(useWindowDimensions().height / rowHeight);
  return (
    <>
      {rows.slice(0, fitting)}
      <AfterFirstPaint>{rows.length > fitting ? rows.slice(fitting) : null}</AfterFirstPaint>
    </>
  );
}
