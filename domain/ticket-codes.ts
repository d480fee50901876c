/**
 * What a ticket's barcode holds: the order's number and, where the order has several pairs, the
 * pair's after a point. Code 128 holds ASCII only, so with a prefix such as "Nº" the digits stand alone.
 */
export function ticketCode(
  orderNo: string,
  prefix: string,
  pair: number | null,
): string | undefined {
  const ending = pair === null ? '' : `.${pair + 1}`;
  if (/^[ -~]+$/.test(orderNo)) return orderNo + ending;
  const digits = orderNo.slice(prefix.length);
  return orderNo.startsWith(prefix) && /^\d+$/.test(digits) ? digits + ending : undefined;
}

/** An order's number ends in at least six digits, so a shorter ending is a pair's. */
export function readTicketCode(code: string): { order_no: string; pair: number | null } {
  const [, order_no, number] = /^(.*\d{6})\.([1-9]|10)$/.exec(code) ?? [];
  return order_no ? { order_no, pair: Number(number) - 1 } : { order_no: code, pair: null };
}
