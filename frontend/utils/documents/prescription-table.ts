import type { PrescriptionValues } from '@optical-shop/domain/prescriptions';
import { prescriptionCells } from '../prescription-cells';
import { table, type Paper } from './frame';
import { html, type Markup } from './markup';

/** The grid as opticians know it, with a column for prism only when there is one. */
export function prescriptionTable({ t, day }: Paper, values: PrescriptionValues): Markup {
  const { headings, rows, remarks } = prescriptionCells(t, values);
  const hasPrism = rows.some(({ prism }) => prism !== null);
  const figures = hasPrism ? [...headings, t('prescriptions.parts.prism')] : headings;
  const columns = figures.map((heading) => ({ heading, figure: true }));
  const body = rows.map(({ eye, cells, prism }) => [
    eye,
    ...cells,
    ...(hasPrism ? [prism ?? '—'] : []),
  ]);
  const dates = [
    t('documents.prescribedOn', { day: day(values.date) }),
    ...(values.expires_on ? [t('documents.expiresOn', { day: day(values.expires_on) })] : []),
  ];
  return html`<div class="together">
    ${table([{ heading: t('documents.eye') }, ...columns], body)}
    <p class="remarks"><b>${remarks.join(' · ')}</b></p>
    <p class="remarks">${dates.join(' · ')}</p>
  </div>`;
}
