import { expect, type Page } from '@playwright/test';
import { button, field } from './screens';

/** Drives Orders, Order Detail and Payments in English. */
export function counter(page: Page) {
  const dialog = page.getByRole('dialog').last();
  return {
    dialog,
    search: page.getByRole('searchbox', { name: 'Number, name, phone or frame' }),
    /** The balance or the refund due, with its label. */
    owed: page.getByRole('main').getByTestId('order-owed'),
    rows: page.getByRole('button', { name: /INV-\d+/ }),
    row: (order) => page.getByRole('button', { name: order.order_no }),
    section: (name: string) => page.getByRole('navigation').getByRole('tab', { name }).click(),
    segment: (name: string) => page.getByRole('main').getByRole('tab', { name }).click(),

    /** Presses the open dialog's button, and waits until every dialog has closed. */
    async confirm(name: string) {
      await button(dialog, name).click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    async enter(amount: string, method: string) {
      await field(dialog, 'Amount').fill(amount);
      await dialog.getByRole('radio', { name: method }).click();
    },
  };
}
