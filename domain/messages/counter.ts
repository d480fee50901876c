export const counterMessages = {
  walk_in_customer: { en: 'Walk-in', es: 'Cliente de paso' },
  walk_in_or_customer: {
    en: 'A walk-in sale has no customer',
    es: 'Una venta de paso no lleva cliente',
  },
  walk_in_unsettled: {
    en: 'A walk-in sale is handed over and paid in full at once. For anything else, choose a customer',
    es: 'Una venta de paso se entrega y se paga entera en el acto. Para lo demás, elige un cliente',
  },
  walk_in_needs_customer: {
    en: 'A walk-in sale must stay delivered and paid in full. The owner can put a customer on it first',
    es: 'Una venta de paso debe seguir entregada y pagada. El propietario puede asignarle antes un cliente',
  },
  walk_in_fixed: {
    en: 'The walk-in customer is built in, and cannot be changed',
    es: 'El cliente de paso viene incorporado y no se puede modificar',
  },
  payer_above_total: {
    en: 'The payer’s share cannot be more than the total',
    es: 'La parte del pagador no puede superar el total',
  },
  no_payer: { en: 'This order has no payer', es: 'Este pedido no tiene pagador' },
  exceeds_payer_share: {
    en: 'The payer’s share is only {amount}',
    es: 'La parte del pagador es solo de {amount}',
  },
  exceeds_raise: {
    en: 'This payment can be at most {amount}',
    es: 'Este pago puede ser como máximo de {amount}',
  },
  remittance_needs_order: { en: 'Choose at least one order', es: 'Elige al menos un pedido' },
  not_owed_by_payer: {
    en: '{name} owes nothing on {order}',
    es: '{name} no debe nada del pedido {order}',
  },
  exceeds_payer_balance: {
    en: 'The payer owes only {amount} on {order}',
    es: 'El pagador solo debe {amount} del pedido {order}',
  },
  write_off_by_owner: {
    en: 'Only the owner can write a shortfall off',
    es: 'Solo el propietario puede dar por perdida una diferencia',
  },
  shortfall_written_off: { en: 'Not paid by {name}', es: 'No pagado por {name}' },
  day_before_order: {
    en: 'Only the owner can date money before its order was taken',
    es: 'Solo el propietario puede poner una fecha anterior al pedido',
  },
  day_closed: {
    en: 'That day’s till is closed. Only the owner can date money on it',
    es: 'La caja de ese día está cerrada. Solo el propietario puede usar esa fecha',
  },
  second_above_paid: {
    en: 'Enter less than what is paid now, or use one method',
    es: 'Escribe menos de lo que se paga ahora, o usa un solo método',
  },
  cash_short: { en: 'That is less than the cash to pay', es: 'Es menos que el efectivo a pagar' },
  doc_payer: { en: 'Payer', es: 'Pagador' },
  doc_payer_reference: { en: 'Their reference', es: 'Su referencia' },
  doc_payer_share: { en: 'Share of {name}', es: 'Parte de {name}' },
  doc_customer_share: { en: 'Customer’s share', es: 'Parte del cliente' },
  doc_payer_owes: { en: '{name} owes', es: '{name} debe' },
  doc_customer_owes: { en: 'Customer owes', es: 'El cliente debe' },
  doc_to_payer: { en: 'Due to {name}', es: 'A devolver a {name}' },
  doc_to_customer: { en: 'Due to the customer', es: 'A devolver al cliente' },
  cash_needs_amount: { en: 'Enter an amount above zero', es: 'Escribe un importe mayor que cero' },
  pieces_disagree: {
    en: 'The notes and coins do not add up to the count',
    es: 'Los billetes y las monedas no suman lo contado',
  },
};
