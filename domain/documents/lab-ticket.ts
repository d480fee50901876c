import { madeTo, type MadeTo } from '../made-to';
import type { Language } from '../messages';
import { EYES, type Order, type OrderLine } from '../orders';
import { isImplied, type Pair } from '../pairs';
import type { PrescriptionKind, Refraction } from '../prescriptions';
import { ticketCode } from '../ticket-codes';
import {
  paragraphs,
  present,
  table,
  warning,
  wordsFor,
  type Block,
  type Reader,
  type ShopDocument,
} from './model';
import { prescriptionTable, refractionTable } from './prescription';

/** One for each pair, and one for contact lenses. An order with neither has one of all its lines. */
export function labTickets(reader: Reader, order: Order): ShopDocument[] {
  const tickets = order.pairs.map((pair) => pairTicket(reader, order, pair));
  if (order.contact_prescription) tickets.push(contactLensTicket(reader, order));
  if (tickets.length > 0) return tickets;
  return [ticket(reader, order, 'glasses', glassesBlocks(reader, order, null, order.lines))];
}

export function pairTicket(reader: Reader, order: Order, pair: Pair): ShopDocument {
  const { pairs, lines, order_no } = order;
  const word = wordsFor(reader);
  const index = pairs.indexOf(pair);
  // Nobody sorted the lines of an implied pair, so none is kept from the lab.
  const showsAll = isImplied(pairs) && !order.contact_prescription;
  const its = lines.filter((line) => showsAll || line.pair === index);
  const whole = ticket(reader, order, 'glasses', glassesBlocks(reader, order, pair, its));
  const isOneOfMany = pairs.length > 1;
  return {
    ...whole,
    barcode: ticketCode(order_no, reader.shop.invoice_prefix, isOneOfMany ? index : null),
    facts: [
      ...whole.facts,
      [
        word('doc_pair'),
        isOneOfMany ? word('doc_one_of', { one: index + 1, all: pairs.length }) : null,
      ],
      [word('doc_use'), pair.use && word(`doc_use_${pair.use}`)],
      [word('doc_lab'), present([pair.lab, pair.lab_reference]).join(' · ')],
    ],
  };
}

function contactLensTicket(reader: Reader, order: Order): ShopDocument {
  const word = wordsFor(reader);
  const written = order.contact_prescription;
  const boxes = order.lines.filter(({ category }) => category === 'contact_lens');
  // Lenses that the shop does not list are typed in as a service.
  const loose = order.lines.filter(({ category, pair }) => category === null && pair === null);
  return ticket(reader, order, 'contact_lenses', [
    written &&
      prescriptionTable(reader, written, { title: word('doc_contact_prescription'), large: true }),
    goods(reader, word('doc_contact_lenses'), byEye([...boxes, ...loose])),
  ]);
}

/** It may leave the shop, so it has no prices, no phone number and not the shop's own note. */
function ticket(
  reader: Reader,
  order: Order,
  kind: PrescriptionKind,
  blocks: (Block | null)[],
): ShopDocument {
  const word = wordsFor(reader);
  const { remake } = order;
  const written = kind === 'glasses' ? order.prescription : order.contact_prescription;
  return {
    title: word('doc_lab_ticket'),
    reference: order.order_no,
    subject: order.customer_name,
    barcode: ticketCode(order.order_no, reader.shop.invoice_prefix, null),
    facts: [
      [word('doc_customer'), order.customer_name],
      [word('doc_date'), reader.day(order.day)],
      [word('doc_due_date'), reader.day(order.due_date)],
      [word('doc_doctor'), order.doctor_name],
      [word('doc_remake_of'), remake?.order_no],
    ],
    blocks: present([
      order.status === 'cancelled' && warning(word('doc_was_cancelled')),
      order.changed_prescriptions.includes(kind) && warning(word('doc_prescription_changed')),
      ...blocks,
      paragraphs(word('doc_notes'), [remake?.reason, order.notes, written?.notes]),
    ]),
  };
}

function glassesBlocks(
  reader: Reader,
  order: Order,
  pair: Pair | null,
  lines: OrderLine[],
): (Block | null)[] {
  const word = wordsFor(reader);
  const frames = lines.filter(({ category }) => category === 'frame');
  return [
    ...powers(reader, order, pair),
    fittingHeights(reader, pair ?? order),
    paragraphs(word('doc_own_frame'), [pair?.own_frame]),
    goods(reader, word('doc_frame'), frames),
    goods(reader, word('doc_lenses'), byEye(lines.filter((line) => !frames.includes(line)))),
  ];
}

export function differsFromWritten({ powers }: MadeTo, written: Refraction): boolean {
  return (Object.keys(powers) as (keyof Refraction)[]).some(
    (name) => powers[name] !== written[name],
  );
}

export function gapsOf(language: Language, { missing }: MadeTo): string[] {
  return missing.map((gap) => wordsFor({ language })(`doc_lacks_${gap}`));
}

/** What the lenses are made to, and beneath that the prescription, where it reads otherwise. */
function powers(
  reader: Reader,
  { prescription: written }: Order,
  pair: Pair | null,
): (Block | null)[] {
  const word = wordsFor(reader);
  if (!written) return [paragraphs(word('doc_prescription'), [word('doc_no_prescription')])];
  const made = madeTo(written, pair ?? { use: null });
  const gaps = gapsOf(reader.language, made).map(warning);
  if (!differsFromWritten(made, written))
    return [
      ...gaps,
      prescriptionTable(reader, written, { title: word('doc_prescription'), large: true }),
    ];
  return [
    ...gaps,
    refractionTable(reader, made.powers, { title: word('doc_made_to'), large: true }),
    prescriptionTable(reader, written, { title: word('doc_as_written') }),
  ];
}

export function heightsText(
  language: Language,
  of: Pick<Pair, `${'r' | 'l'}_fitting_height`>,
): string {
  const heights = { right: of.r_fitting_height, left: of.l_fitting_height };
  return EYES.filter((eye) => heights[eye] !== null)
    .map((eye) => `${wordsFor({ language })(`doc_${eye}`)} ${heights[eye]} mm`)
    .join(' · ');
}

function fittingHeights(reader: Reader, of: Pair | Order): Block | null {
  return paragraphs(wordsFor(reader)('doc_fitting_height'), [heightsText(reader.language, of)]);
}

function byEye(lines: OrderLine[]): OrderLine[] {
  return [...EYES, null].flatMap((eye) => lines.filter((line) => line.eye === eye));
}

function goods(reader: Reader, title: string, lines: OrderLine[]): Block | null {
  const word = wordsFor(reader);
  return table({
    title,
    columns: [
      { heading: word('doc_eye'), optional: true },
      { heading: word('doc_description') },
      { heading: word('doc_sku'), optional: true },
      { heading: word('doc_qty'), kind: 'figure' },
    ],
    rows: lines.map(({ eye, description, sku, qty }) => [
      eye && word(`doc_${eye}`),
      description,
      sku,
      qty,
    ]),
  });
}
