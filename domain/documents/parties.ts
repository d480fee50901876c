import type { Order } from '../orders';
import { wordsFor, type Reader, type ShopDocument } from './model';

/** The seller and the buyer, from the order's own copies. */
export function partiesOf(
  reader: Reader,
  { seller, buyer, walk_in }: Order,
): Pick<ShopDocument, 'issuer' | 'subject' | 'facts'> {
  const word = wordsFor(reader);
  if (walk_in) return { issuer: seller, facts: [] };
  return {
    issuer: seller,
    subject: buyer.name,
    facts: [
      [word('doc_customer'), buyer.name],
      [word('doc_address'), buyer.address],
      [word('doc_buyer_tax_id'), buyer.tax_id],
    ],
  };
}
