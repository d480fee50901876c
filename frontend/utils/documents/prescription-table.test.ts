import { newPrescriptionSchema } from '@optical-shop/domain/prescription-entry';
import { readPasted } from '@optical-shop/domain/prescription-paste/read-pasted';
import { anyPrescription } from '@optical-shop/domain/testing/prescriptions';
import fc from 'fast-check';
import { createInstance } from 'i18next';
import { en } from '../../constants/translations/en';
import { es } from '../../constants/translations/es';
import { prescriptionTable } from './prescription-table';

test.each([
  ['en-US', en],
  ['en-GB', en],
  ['es-ES', es],
])('any valid prescription reads back from its printed form in %s', async (lng, translation) => {
  const t = await createInstance().init({ lng, resources: { [lng]: { translation } } });
  const days = new Intl.DateTimeFormat(lng, { dateStyle: 'medium', timeZone: 'UTC' });
  const paper = { t, day: (day) => days.format(new Date(day)) };
  const readsBack = (prescription) => {
    const { markup } = prescriptionTable(paper, prescription);
    const printed = markup.replace(/<\/tr>/g, '\n').replace(/<[^>]+>/g, ' ');
    const { values, unread, assumed } = readPasted(printed);
    expect([...unread, ...assumed]).toEqual([]);
    expect(newPrescriptionSchema.parse(values)).toEqual(prescription);
  };
  fc.assert(fc.property(anyPrescription, readsBack), { seed: 4, numRuns: 200 });
});
