import { expect, type Page } from '@playwright/test';
import { button as buttonIn, textbox } from './screens';

/** Drives the Order Editor in English. In the phone layout, call `review` before the order's fields. */
export function orderEditor(page: Page) {
  const field = (name: string) => textbox(page, name);
  const button = (name: string) => buttonIn(page, name);
  const customerSearch = page.getByRole('searchbox', { name: 'Customer name or phone' });
  const goodsSearch = page.getByRole('searchbox', { name: 'Search items or type a service' });
  const option = (name: string) => page.getByTestId('editor-option').filter({ hasText: name });
  const saveButton = page.getByRole('button', { name: /^Save (order|as delivered)$/ });

  /** Until the best sellers have made way for the results, a row could move from under the tap. */
  const resultsFor = (text: string) =>
    expect(option('').filter({ hasNotText: text })).toHaveCount(0);

  return {
    resultsFor,
    customerSearch,
    goodsSearch,
    option,
    field,
    button,
    saveButton,
    lines: page.getByTestId('order-line'),
    prescription: page.getByRole('combobox', { name: 'Prescription', exact: true }),
    discount: field('Discount'),
    advance: field('Advance'),
    dueDate: page.locator('input[aria-label="Due date"]'),
    quantity: (name: string) => field(`Quantity of ${name}`),
    price: (name: string) => field(`Price of ${name}`),
    /** subtotal, discount, tax, total, paid or balance, with its label. */
    figure: (name: string) => page.getByTestId(`editor-${name}`),

    async pickCustomer(name: string) {
      await customerSearch.fill(name);
      await option(name).first().click();
    },
    async addItem(name: string) {
      await goodsSearch.fill(name);
      await resultsFor(name);
      await option(name).first().click();
    },
    async addService(description: string, price: string) {
      await goodsSearch.fill(description);
      await resultsFor(description);
      await button(`Add “${description}” as a service`).click();
      await field(`Price of ${description}`).fill(price);
    },
    remove: (name: string) => button(`Remove ${name}`).click(),
    review: () => page.getByRole('button', { name: /^Review order/ }).click(),
    async payAdvance(amount: string, method = 'Cash') {
      await field('Advance').fill(amount);
      await page.getByRole('radio', { name: method }).click();
    },
    /** Saves, waits for Order Detail, and gives the order's id. */
    async save() {
      await saveButton.click();
      return savedOrderId(page);
    },
  };
}

/** Answers a function that gives the number of taps since. */
export async function countTaps(page: Page) {
  const count = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => seen.taps++, true);
    return seen;
  });
  return () => count.evaluate(({ taps }) => taps);
}

export async function savedOrderId(page: Page) {
  await expect(page).toHaveURL(/\/orders\?.*\bid=/);
  return new URL(page.url()).searchParams.get('id');
}
