import { readPasted, type Pasted } from '@optical-shop/domain/prescription-paste/read-pasted';
import { useRef, useState } from 'react';
import { useShop } from '../context/account';
import {
  fillBoxes,
  pastedBoxes,
  type PrescriptionForm,
  type TypedPrescription,
} from '../utils/prescription-form';

const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'PR'];

type Box = keyof TypedPrescription;

interface Paste {
  /** Undefined until the paste box is opened. */
  pasted?: { text: string; reading: Pasted };
  paste: (text: string) => void;
}

/** Keeps the boxes in step with the pasted text, and leaves alone what was typed by hand since. */
export function usePastedPrescription(form: PrescriptionForm): Paste {
  const dayFirst = !MONTH_FIRST_COUNTRIES.includes(useShop().country);
  const [pasted, setPasted] = useState<Paste['pasted']>();
  /** What the text put in each box, and what the box held before. */
  const filled = useRef(new Map<Box, { value: unknown; before: unknown }>());

  function paste(text: string): void {
    const reading = readPasted(text, dayFirst, form.getValues('kind'));
    const boxes = pastedBoxes(reading.values);
    const hasPowers = Object.keys(boxes).some((name) => /_(?:sph|cyl)$/.test(name));
    const changes: Partial<Record<Box, unknown>> = {};
    for (const [name, { value, before }] of filled.current) {
      // A text without powers, such as a PD alone, adds to the figures of the one before.
      if (name in boxes || !(hasPowers || name === 'date' || name === 'expires_on')) continue;
      if (form.getValues(name) === value) changes[name] = before;
      filled.current.delete(name);
    }
    for (const [name, value] of Object.entries(boxes) as [Box, unknown][]) {
      const [earlier, now] = [filled.current.get(name), form.getValues(name)];
      if (earlier?.value === value) continue;
      changes[name] = value;
      filled.current.set(name, { value, before: earlier?.value === now ? earlier?.before : now });
    }
    fillBoxes(form, changes as Partial<TypedPrescription>);
    setPasted({ text, reading });
  }
  return { pasted, paste };
}
