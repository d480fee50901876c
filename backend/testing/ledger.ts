// A ledger that is kept from the requests alone. It shares no arithmetic with the product, and has
// no entries: a range's figure is what the orders stood at when it ended, less when it began.
export const dayOf = (index) => `2027-03-${10 + index}`;
export const add = (rows, figure) => rows.reduce((total, row) => total + figure(row), 0);
export const halfUp = (top, bottom) =>
  bottom === 0 ? 0 : Math.sign(top) * Math.floor((2 * Math.abs(top) + bottom) / (2 * bottom)) + 0;

/** The part of an amount that falls to `rows[index]`, by rounding the running sum. */
function partOf(amount, rows, index, weight) {
  const upTo = (count) => halfUp(amount * add(rows.slice(0, count), weight), add(rows, weight));
  return upTo(index + 1) - upTo(index);
}

/** The lines with `gross` and `tax`. Each has its `rate` in thousandths of a percent. */
export function priced(lines, discount, isIncluded) {
  const own = (line) => line.qty * line.unit_price - line.discount;
  const left = lines.map((line, index) => ({
    ...line,
    amount: own(line) - partOf(discount, lines, index, own),
  }));
  return left.map((line) => {
    const peers = left.filter(({ rate }) => rate === line.rate);
    const base = add(peers, ({ amount }) => amount);
    const taxOfAll = halfUp(base * line.rate, 100_000 + (isIncluded ? line.rate : 0));
    const tax = partOf(taxOfAll, peers, peers.indexOf(line), ({ amount }) => amount);
    return { ...line, tax, gross: line.amount + (isIncluded ? 0 : tax) };
  });
}

/** What the returns and credits that stand have left of each line. */
export function rests(order) {
  return order.lines.map((line, index) => {
    const off = (name) => add(order.credits, ({ parts }) => parts[index][name] ?? 0);
    const [gross, tax] = [line.gross - off('gross'), line.tax - off('tax')];
    const cost = (line.qty - off('restocked')) * line.unit_cost;
    return {
      ...line,
      qty: line.qty - off('qty'),
      gross,
      tax,
      cost,
      away: line.qty - off('restocked'),
    };
  });
}

export const returnParts = (order, units, restock) =>
  rests(order).map((rest, index) => ({
    qty: units[index],
    restocked: restock ? units[index] : 0,
    gross: halfUp(rest.gross * units[index], rest.qty),
    tax: halfUp(rest.tax * units[index], rest.qty),
  }));

export const creditParts = (order, amount) =>
  rests(order).map((rest, index, all) => {
    const gross = partOf(amount, all, index, (line) => line.gross);
    return { gross, tax: halfUp(rest.tax * gross, rest.gross) };
  });

export const total = (order) => add(order.lines, ({ gross }) => gross);
export const remaining = (order) => add(rests(order), ({ gross }) => gross);
export const paid = (order) => add(order.payments, (entry) => (entry.voided ? 0 : entry.amount));
export const refunded = (order) => add(order.refunds, (entry) => (entry.voided ? 0 : entry.amount));
export const isLive = (order) => order.status !== 'cancelled';
export const isOpen = (order) => ['pending', 'ready'].includes(order.status);
export const owing = (order) =>
  (isLive(order) ? remaining(order) : 0) - paid(order) + refunded(order);
export const balance = (order) => Math.max(owing(order), 0);

/** `evenings[n]` holds a copy of every order as day n ended. */
export function expectedReports({ evenings, items, doctors, customers }, first, last) {
  const orders = evenings.at(-1);
  const standing = (index, figure) => add((evenings[index] ?? []).filter(isLive), figure);
  const gained = (figure, from = first, to = last) =>
    standing(to, figure) - standing(from - 1, figure);
  const onLines = (test, figure) => (order) => add(rests(order).filter(test), figure);
  const net = ({ gross, tax }) => gross - tax;
  const gainedBy = (test) => ({
    orders: gained((order) => (test(order) ? 1 : 0)),
    amount: gained((order) => (test(order) ? remaining(order) : 0)),
  });
  const money = (part, day) =>
    add(
      orders.flatMap((order) => order[part]),
      (entry) => (entry.paid_at === day && !entry.voided ? entry.amount : 0),
    );
  const everyOrder = evenings.flat();
  const ratesUsed = new Set(everyOrder.flatMap(({ lines }) => lines.map(({ rate }) => rate)));
  const commissions = [...new Set(everyOrder.map(({ pct }) => pct ?? 0))];

  return {
    discounts: gained((order) =>
      add(order.lines, (line) => line.qty * line.unit_price - line.amount),
    ),
    taxes: [...ratesUsed]
      .sort((a, b) => a - b)
      .map((rate) => {
        const at = (figure) => gained(onLines((line) => line.rate === rate, figure));
        return { rate: rate / 1000, net: at(net), tax: at(({ tax }) => tax) };
      })
      .filter((at) => at.net !== 0 || at.tax !== 0),
    sales: Array.from({ length: last - first + 1 }, (_, offset) => {
      const day = dayOf(first + offset);
      const that = (figure) => gained(figure, first + offset, first + offset);
      return {
        day,
        orders: that(() => 1),
        revenue: that(total),
        changes: that((order) => (order.day < day ? total(order) : 0)),
        returned: that((order) => total(order) - remaining(order)),
        outstanding: add(orders, (order) => (order.day === day ? balance(order) : 0)),
        collected: money('payments', day),
        refunded: money('refunds', day),
      };
    }),
    inventory: items.map((item) => {
      const ofItem = (figure) => onLines(({ item_id }) => item_id === item.id, figure);
      const quantity =
        item.quantity -
        add(
          orders.filter(isLive),
          ofItem(({ away }) => away),
        );
      return {
        item_id: item.id,
        quantity,
        stock_value: quantity * item.cost,
        low_stock: quantity <= item.reorder_level,
        units_sold: gained(ofItem(({ qty }) => qty)),
        sales: gained(ofItem(net)),
        margin: gained(ofItem((line) => net(line) - line.cost)),
      };
    }),
    doctors: doctors.map(({ id }) => {
      const { orders: count, amount } = gainedBy(({ doctor_id }) => doctor_id === id);
      const earnedSince = (day) =>
        add(commissions, (rate) => {
          const atRate = ({ doctor_id, pct }) => doctor_id === id && pct === rate;
          const revenue = gained((order) => (atRate(order) ? remaining(order) : 0), day, last);
          return halfUp(revenue * rate * 100, 10_000);
        });
      const [commission, owed] = [earnedSince(first), earnedSince(0)];
      return { doctor_id: id, orders: count, revenue: amount, commission, paid: 0, owed };
    }),
    customers: customers.flatMap(({ id }) => {
      const { orders: count, amount } = gainedBy(({ customer_id }) => customer_id === id);
      return count !== 0 || amount !== 0 ? [{ customer_id: id, orders: count, spend: amount }] : [];
    }),
  };
}
