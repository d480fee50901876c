import { counter } from './support/counter';
import { orderEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { openAccount } from './support/people';
import { printedBy } from './support/printing';
import { button, chooseFromMenu, field, shown } from './support/screens';

const POINTS_WIDE = { a4: 595, letter: 612, '80mm': 227, '58mm': 164 };

/** Each sells two items, the second at its other rate, and then takes the first back. */
const SHOPS = [
  {
    shop: { name: 'Óptica Sol', country: 'ES', currency: 'EUR', rate: '21', included: true },
    example: 'A price of 100 is charged as 100.00, of which 17.36 is tax',
    tax: { name: 'IVA', other: ['Reducido', '10'], paper: 'a4' },
    items: [
      { name: 'Gafas de sol', price: '155', margin: '€78.10' },
      { name: 'Lentes graduadas', price: '240', off: '20' },
    ],
    invoice: [/IVA 21% (Net )?€128\.10 (IVA )?€26\.90/, /IVA 10% (Net )?€200\.00/, /-€20\.00/],
    total: '€375.00',
    note: 'Net €128.10 IVA 21% €26.90 Total credited €155.00',
  },
  {
    shop: { name: 'Nayan Opticals', country: 'IN', currency: 'INR', rate: '18', included: true },
    example: 'A price of 100 is charged as 100.00, of which 15.25 is tax',
    tax: { name: 'GST', halves: ['CGST', 'SGST'], other: ['Spectacles', '5'], paper: 'a4' },
    items: [
      { name: 'Sunglasses', price: '11800', code: '900410', margin: '₹9,950.00' },
      { name: 'Progressive lenses', price: '21000', code: '900150' },
    ],
    invoice: [/CGST 2\.5% \+ SGST 2\.5%/, /₹500\.00/, /₹900\.00/, /900410/, /900150/],
    total: '₹32,800.00',
    note: 'Net ₹10,000.00 CGST 9% ₹900.00 SGST 9% ₹900.00 Total credited ₹11,800.00',
  },
  {
    shop: { name: 'Main Street Eyes', country: 'US', currency: 'USD', rate: '6', included: false },
    example: 'A price of 100 is charged as 106.00',
    tax: { name: 'Sales tax', other: ['Exempt', '0'], paper: 'letter' },
    items: [
      { name: 'Sunglasses', price: '279', margin: '$229.00' },
      { name: 'Prescription glasses', price: '430' },
    ],
    invoice: [/Subtotal \$709\.00 Sales tax 0% \$0\.00 Sales tax 6% \$16\.74/],
    total: '$725.74',
    note: 'Net $279.00 Sales tax 6% $16.74 Total credited $295.74',
  },
];

const turnOn = (page, name) => page.getByRole('switch', { name }).click();

async function saveProfile(page) {
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/app\/?$/);
}

async function setUp(page, { shop, example, tax }) {
  const { dialog, confirm } = counter(page);
  await field(page, 'Shop name').fill(shop.name);
  await field(page, 'Phone').fill('202 555 0100');
  await field(page, 'Address').fill('1 Test Street');
  await field(page, 'Country').selectOption(shop.country);
  await expect(field(page, 'Currency')).toHaveValue(shop.currency);
  await field(page, 'Tax ID').fill('SELLER-1');
  await field(page, 'Tax rate %').fill(shop.rate);
  if (shop.included) await turnOn(page, 'Prices include tax');
  await expect(page.getByText(example, { exact: true })).toBeVisible();
  await saveProfile(page);

  await chooseFromMenu(page, 'Shop Profile');
  await expect(field(page, 'Paper size')).toHaveValue(tax.paper);
  await field(page, 'Name of the tax').fill(tax.name);
  if (tax.halves) {
    await turnOn(page, 'Print each tax as two halves');
    await field(page, 'Name of the first half').fill(tax.halves[0]);
    await field(page, 'Name of the second half').fill(tax.halves[1]);
  }
  await button(page, 'Add a rate').click();
  await field(dialog, 'Name').fill(tax.other[0]);
  await field(dialog, 'Rate %').fill(tax.other[1]);
  await confirm('Save');
  await field(page, 'Invoice footer').fill('Frames and lenses have a warranty of two years.');
  await expectAccessible(page);
  await saveProfile(page);
}

async function addItems(page, { items, tax }) {
  const { dialog, confirm } = counter(page);
  for (const [index, { name, price, code = '', margin }] of items.entries()) {
    await page.goto('/app/inventory');
    await button(page, 'Add item').first().click();
    const typed = { Name: name, SKU: `S-${index}`, Cost: '50', Price: price, 'Tax code': code };
    for (const [label, value] of Object.entries(typed)) await field(dialog, label).fill(value);
    await field(dialog, /^Quantity/).fill('3');
    if (index > 0)
      await field(dialog, 'Tax rate').selectOption({ label: `${tax.other.join(' ')}%` });
    await confirm('Save');
    if (margin) await expect(shown(page, `Margin${margin}`)).toBeVisible();
  }
}

async function sell(page, { items, total }) {
  const { dialog, confirm } = counter(page);
  await page.goto('/app/customers');
  await button(page, 'Add customer').first().click();
  await field(dialog, 'Name').fill('Sample Buyer');
  await field(dialog, 'Phone').fill('+1 202 555 0143');
  await button(dialog, 'Add an address or tax ID').click();
  await field(dialog, 'Address').fill('2 Sample Road');
  await field(dialog, 'Tax ID').fill('BUYER-2');
  await confirm('Save');

  await page.goto('/app/order-editor');
  const editor = orderEditor(page);
  await editor.pickCustomer('Sample Buyer');
  for (const { name, off } of items) {
    await editor.addItem(name);
    if (!off) continue;
    await page.getByRole('button', { name: `Discount and tax of ${name}` }).click();
    await editor.field(`Off this line: ${name}`).fill(off);
  }
  await editor.payAdvance('100', 'Card');
  const id = await editor.save();
  await expect(page.getByTestId('order-total')).toHaveText(`Total${total}`);
  return id;
}

for (const story of SHOPS) {
  test(`a shop in ${story.shop.country} is set up, sells, credits, and prints on each paper`, async ({
    page,
    server,
  }) => {
    test.slow();
    const { dialog, confirm, section, segment } = counter(page);
    const owner = await openAccount(server);
    await signIn(page, owner);
    await setUp(page, story);
    await addItems(page, story);
    const id = await sell(page, story);

    for (const to of ['ready', 'delivered']) await owner.ok.post(`/orders/${id}/status`, { to });
    await page.reload();
    await button(page, 'Record a return').click();
    await button(dialog, `One more: ${story.items[0].name}`).click();
    await field(dialog, 'Reason').fill('Hard to please');
    await confirm('Save return');

    for (const [paper, width] of Object.entries(POINTS_WIDE)) {
      await chooseFromMenu(page, 'Shop Profile');
      await field(page, 'Paper size').selectOption(paper);
      await saveProfile(page);
      await section('Orders');
      await segment('Completed');
      await button(page, /INV-000001/).click();
      await expect(button(page, /^Invoice on/)).toHaveCount(paper.endsWith('mm') ? 1 : 0);
      const invoice = await printedBy(button(page, 'Invoice PDF'));
      const note = await printedBy(button(page, 'Credit note CN-000001 PDF'));
      for (const part of [...story.invoice, /CN-000001/, /Present total/, /two years/]) {
        expect(invoice.text).toMatch(part);
      }
      expect(invoice.text).toContain(`Total ${story.total}`);
      expect(note.text).toContain(story.note);
      for (const { text, pages, pointsWide } of [invoice, note]) {
        expect(text).toMatch(/SELLER-1.*2 Sample Road.*BUYER-2/);
        expect(text).toContain('INV-000001');
        expect(text).not.toContain('Hard to please');
        expect(pages).toHaveLength(1);
        expect(Math.abs(pointsWide - width)).toBeLessThan(2);
      }
    }
  });
}
