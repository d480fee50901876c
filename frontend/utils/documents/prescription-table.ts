import { EYES, type Eye } from '@optical-shop/domain/orders';
import { showAxis, showPower } from '@optical-shop/domain/prescription-figures';
import type { PrescriptionValues } from '@optical-shop/domain/prescriptions';
import { table, type Paper } from './frame';
import { html, type Markup } from './markup';

function shown(value: number | null, show: (value: number) => string = String): string {
  return value === null ? '—' : show(value);
}

/** The grid as opticians know it, with a column for prism only when there is one. */
export function prescriptionTable({ t, day }: Paper, values: PrescriptionValues): Markup {
  const hasPrism = Boolean(values.r_prism || values.l_prism);
  const figures = [
    'sph',
    'cyl',
    'axis',
    'add',
    'pd',
    ...(hasPrism ? (['prism'] as const) : []),
  ] as const;

  function row(eye: Eye): string[] {
    const side = eye === 'right' ? 'r' : 'l';
    const base = values[`${side}_base`];
    const direction = base ? ` ${t(`documents.bases.${base}`)}` : '';
    const cells = {
      sph: shown(values[`${side}_sph`], showPower),
      cyl: shown(values[`${side}_cyl`], showPower),
      axis: shown(values[`${side}_axis`], showAxis),
      add: shown(values[`${side}_add`], showPower),
      pd: shown(values[`${side}_pd`]),
      prism: shown(values[`${side}_prism`], (prism) => `${prism.toFixed(2)}Δ${direction}`),
    };
    return [t(`documents.eyes.${eye}`), ...figures.map((figure) => cells[figure])];
  }

  const columns = figures.map((name) => ({
    heading: t(`documents.figures.${name}`),
    figure: true,
  }));
  const remarks = [
    values.pd !== null && t('documents.pd', { pd: values.pd }),
    values.near_pd !== null && t('documents.nearPd', { pd: values.near_pd }),
    t('documents.prescribedOn', { day: day(values.date) }),
    values.expires_on && t('documents.expiresOn', { day: day(values.expires_on) }),
  ];
  return html`<div class="together">
    ${table([{ heading: t('documents.eye') }, ...columns], EYES.map(row))}
    <p class="remarks">${remarks.filter(Boolean).join(' · ')}</p>
  </div>`;
}
