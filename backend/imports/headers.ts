import { foldText } from '@optical-shop/domain/folding';
import type { ImportField, ImportKind } from '@optical-shop/domain/imports';
import { SIDES, type Side } from '@optical-shop/domain/prescriptions';

/**
 * The headers that mean each field, besides its own name, best first. They are compared as
 * `headerWords` gives them. `*` stands for a shop location's name, and `#` for a number.
 */
type Aliases<Kind extends ImportKind> = Record<ImportField<Kind>, string>;

const EYE_WORDS = {
  r: ['r', 'right', 'right eye', 'od', 're', 'derecho', 'ojo derecho'],
  l: ['l', 'left', 'left eye', 'os', 'le', 'oi', 'izquierdo', 'ojo izquierdo'],
};

function perEye<Figure extends string>(
  figure: Figure,
  names: string,
): Record<`${'r' | 'l'}_${Figure}`, string> {
  const spellings = (side: 'r' | 'l'): string =>
    EYE_WORDS[side]
      .flatMap((eye) => names.split(', ').flatMap((name) => [`${eye} ${name}`, `${name} ${eye}`]))
      .join(', ');
  return { [`r_${figure}`]: spellings('r'), [`l_${figure}`]: spellings('l') } as Record<
    `${'r' | 'l'}_${Figure}`,
    string
  >;
}

const CUSTOMERS: Aliases<'customers'> = {
  name: 'full name, customer name, patient name, client name, contact name, display name, customer, patient, client, nombre completo, cliente, paciente',
  first_name: 'given name, forename, first, customer first name, nombre',
  middle_name: 'additional name',
  last_name: 'family name, surname, last, customer last name, apellidos, apellido',
  name_suffix: 'suffix',
  phone:
    'mobile, mobile phone, mobile number, mobile no, cell, cell phone, phone number, phone no, phone # value, phone #, telephone, telephone number, tel, primary phone, contact number, contact no, default address phone, home phone, work phone, business phone, other phone, home, work, whatsapp, movil, celular, telefono, telefon',
  email: 'email address, email # value, email #, mail, correo, correo electronico',
  birth_date: 'date of birth, birthday, dob, born, fecha de nacimiento, nacimiento',
  gender: 'sex, sexo, genero',
  notes: 'note, memo, comments, comment, remarks, notas, observaciones',
  address:
    'billing address, full address, postal address, address # formatted, direccion, domicilio',
  tax_id: 'tax number, vat number, vat no, vat id, gstin, nif, cif, dni',
  active: 'activo',
  prescription_date:
    'rx date, exam date, test date, eye test date, date of exam, last exam, date, fecha de receta, fecha',
  ...perEye('sph', 'sph, sphere, esf, esfera'),
  ...perEye('cyl', 'cyl, cylinder, cil, cilindro'),
  ...perEye('axis', 'axis, ax, eje'),
  ...perEye('add', 'add, addition, adicion'),
  ...perEye('pd', 'pd, dp, dnp'),
  ...perEye('prism', 'prism, prisma'),
  ...perEye('base', 'base'),
  ...perEye('prism2', 'prism 2, prism2, second prism'),
  ...perEye('base2', 'base 2, base2, second base'),
  ...perEye('bc', 'bc, base curve, curva base'),
  ...perEye('dia', 'dia, diameter, diametro'),
  ...perEye('brand', 'brand, marca'),
  prescription_kind: 'rx kind',
  add: 'addition, near add, reading add, add ou, ou add, adicion',
  pd: 'pupillary distance, ipd, dp, dip',
  near_pd: 'pd near',
  expires_on: 'expiry, expiry date, expires, rx expiry, caducidad',
  prescription_notes: 'rx notes',
  doctor:
    'prescriber, prescribed by, doctor name, optometrist, ophthalmologist, medico, optometrista',
  do_not_contact: 'no contact, no contactar',
  customer_key: '',
  prescription_key: '',
  doctor_key: '',
};

const ITEMS: Aliases<'items'> = {
  sku: 'variant sku, custom sku, item sku, product sku, sku code, item code, product code, stock code, code, ref, reference, item no, stock no, stock number, inventory no, inventory number, system id, manufact sku, codigo, referencia',
  barcode:
    'variant barcode, variant barcodes, gtin, ean, ean 13, upc, upc ean, upc ean isbn, item number, codigo de barras',
  name: 'item name, product name, title, item, product, model, description, model no, nombre, articulo, producto, descripcion',
  variant:
    'variation name, option # value, variant option one value, variant option two value, variant option three value, opcion # valor, colour, color, size, talla',
  handle: 'url handle',
  category: 'type, product type, categories, reporting category, product category, categoria, tipo',
  brand: 'brand name, vendor, manufacturer, make, marca',
  cost: 'cost price, unit cost, default unit cost, cost per item, supply price, default cost, purchase price, buy price, wholesale price, wholesale, cost manufacturer price, coste, costo, precio de coste, precio coste, precio de costo, precio costo, precio de compra, precio compra',
  price:
    'variant price, retail price, unit price, selling price, sell price, default price, sales price, sale price, retail, rrp, msrp, precio, pvp, precio de venta, preis, price *, precio *',
  tax_rate: 'vat rate, gst rate, tipo de iva, tipo de impuesto, tax, vat, gst, iva, impuesto',
  tax_rate_name: 'tax name, tax class',
  tax_code: 'hsn, hsn code, hsn sac, codigo fiscal',
  quantity:
    'qty, stock, in stock, on hand, quantity on hand, qty on hand, stock quantity, stock qty, stock level, opening stock, variant inventory qty, inventory quantity, current quantity, inventory, cantidad, existencias, current quantity *, in stock *, inventory *, location *, en inventario, en inventario *',
  reorder_level:
    'reorder point, reorder, min stock, minimum stock, stock alert count, stock minimo, low stock, stock alert count *, low stock *, reorder point *, existencias bajas, existencias bajas *',
  active: 'activo',
  archived: 'discontinued, archivado',
  status: 'estado',
  supplier: 'supplier name, default vendor name, proveedor',
  made_to_order: 'por encargo, bajo pedido',
  sph: 'sphere, power, esf, esfera',
  cyl: 'cylinder, cil, cilindro',
  days_of_wear: 'dias de uso',
};

const DOCTORS: Aliases<'doctors'> = {
  name: 'doctor, doctor name, full name, prescriber, nombre, medico',
  clinic: 'practice, hospital, clinica, centro',
  phone: CUSTOMERS.phone,
  registration_no: 'registration, registration number, reg no, licence no, license no, colegiado',
  commission_pct: 'commission, comision',
  active: 'activo',
  doctor_key: '',
};

/** Headers that a wildcard above would take, and that hold something else. */
const NOT_A_LOCATION =
  /^(inventory|location|price|precio) (de|con|sin|iva|anterior|mayorista|proveedor|policy|tracker|value|cost|price|account|date|id|no|nr|num|number|ref|code|name|item|type|status|list|level|group|shelf|bin|rack|row|aisle|drawer|tray|incl?|including|with|gross|vat|tax)\b/;

const NUMBERS: readonly ImportField[] = ['phone', 'sku', 'barcode'];

/** `E-mail 1 - Value`, `Price (EUR)` and `firstName` become `e mail 1 value`, `price` and `first name`. */
function headerWords(header: string): string {
  return foldText(header.slice(0, 200).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/(?<=\S) ?#\s*$/, ' no')
    .replace(/[([](?:\p{Sc}|[a-z]{3}|mm|required|optional)[)\]]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export interface HeaderMeaning {
  field: ImportField;
  /** Lower is better. */
  rank: number;
}

function dictionary(aliases: Partial<Aliases<ImportKind>>): Map<string, HeaderMeaning> {
  return new Map(
    Object.entries(aliases).flatMap(([field, others]) =>
      [field, ...others.split(', ').filter(Boolean)].map(
        (alias, rank) =>
          [alias.replace(/[ _]/g, ''), { field: field as ImportField, rank }] as const,
      ),
    ),
  );
}

const DICTIONARIES = {
  customers: dictionary(CUSTOMERS),
  items: dictionary(ITEMS),
  doctors: dictionary(DOCTORS),
};

/** The eye that a short heading such as "Right Eye (OD)" names. */
export function eyeNamedBy(heading: string): Side | undefined {
  const words = headerWords(heading).split(' ');
  const named = SIDES.filter((side) => words.some((word) => EYE_WORDS[side].includes(word)));
  return named.length === 1 && words.length <= 4 ? named[0] : undefined;
}

export function meaningOf(kind: ImportKind, header: string): HeaderMeaning | undefined {
  const phrase = headerWords(header);
  const words = phrase.split(' ');
  const withLocation = NOT_A_LOCATION.test(phrase)
    ? []
    : [3, 2, 1].map((count) => `${words.slice(0, count).join('')}*`);
  const spellings = [
    words.join(''),
    words.join('').replace(/\d+/, '#'),
    ...(words.length > 1 ? withLocation : []),
  ];
  const meaning = spellings.map((spelling) => DICTIONARIES[kind].get(spelling)).find(Boolean);
  // "Cell No" is a phone and "SKU #" a SKU, while "Customer No" is not the customer.
  const numbered = DICTIONARIES[kind].get(phrase.replace(/ (?:no|number)$| /g, ''));
  return meaning ?? (numbered && NUMBERS.includes(numbered.field) ? numbered : undefined);
}
