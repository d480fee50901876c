import type { Cell, Reader } from '@optical-shop/domain/documents/model';
import { showAmount } from '@optical-shop/domain/money';
import { html, type Content, type Markup } from './markup';

/** Someone's own words: wrapped anywhere, and read in their own direction. */
export function typed(text: Content): Markup {
  return html`<bdi>${text}</bdi>`;
}

export function shownCell({ shop, locale }: Reader, cell: Cell | undefined): Content {
  if (typeof cell === 'string') return cell && typed(cell);
  if (typeof cell !== 'object' || cell === null) return cell;
  return 'amount' in cell ? showAmount(cell.amount, shop.currency, locale) : cell.figure;
}
