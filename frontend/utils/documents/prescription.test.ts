import { prescriptionTable } from '@optical-shop/domain/documents/prescription';
import { newPrescriptionSchema } from '@optical-shop/domain/prescription-entry';
import { readPasted } from '@optical-shop/domain/prescription-paste/read-pasted';
import { anyPrescription } from '@optical-shop/domain/testing/prescriptions';
import fc from 'fast-check';
import { sheetTable } from './tables';

test.each([
  ['en-US', 'en'],
  ['en-GB', 'en'],
  ['es-ES', 'es'],
])('any valid prescription reads back from its printed form in %s', (locale, language) => {
  const days = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const reader = { language, locale, day: (day) => days.format(new Date(day)) };
  const readsBack = (prescription) => {
    const table = prescriptionTable(reader, prescription, {});
    const grid = sheetTable(reader, table).markup.replace(/<\/tr>/g, '\n');
    const printed = grid.replace(/<[^>]+>/g, ' ') + table.remarks.join('\n');
    const { values, unread, assumed } = readPasted(printed);
    expect([...unread, ...assumed]).toEqual([]);
    expect(newPrescriptionSchema.parse(values)).toEqual(prescription);
  };
  fc.assert(fc.property(anyPrescription, readsBack), { seed: 4, numRuns: 200 });
});
