import type { Prescription } from '@optical-shop/domain/prescriptions';
import { printedPage, section, typed, type Paper } from './frame';
import { html } from './markup';
import { prescriptionTable } from './prescription-table';

/** The customer's copy, as the prescriber wrote it. */
export function prescriptionSheetHtml(
  paper: Paper,
  customerName: string,
  prescription: Prescription,
): string {
  const { t } = paper;
  const { notes, doctor_name } = prescription;
  return printedPage(paper, {
    title: t('documents.prescription'),
    facts: [
      [t('documents.customer'), customerName],
      [t('documents.doctor'), doctor_name],
    ],
    body: html`<div class="large">${prescriptionTable(paper, prescription)}</div>
      ${notes && section(t('documents.notes'), html`<p>${typed(notes)}</p>`)}`,
  });
}
