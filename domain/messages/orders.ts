export const orderMessages = {
  line_needs_description: {
    en: 'Pick an item or describe the service',
    es: 'Elige un artículo o describe el servicio',
  },
  doctor_not_picked: {
    en: 'Pick the doctor from the list, or clear the search',
    es: 'Elige al médico de la lista o borra la búsqueda',
  },
  order_needs_line: { en: 'Add at least one line', es: 'Añade al menos una línea' },
  discount_above_subtotal: {
    en: 'The discount cannot be more than the subtotal',
    es: 'El descuento no puede superar el subtotal',
  },
  total_too_large: {
    en: 'The order’s total is too large',
    es: 'El total del pedido es demasiado grande',
  },
  advance_above_total: {
    en: 'The advance cannot be more than the total',
    es: 'El anticipo no puede superar el total',
  },
  customer_fixed: {
    en: 'The customer of an order cannot change',
    es: 'El cliente de un pedido no se puede cambiar',
  },
  customer_has_prescription_on_it: {
    en: 'This order holds its customer’s prescription. Take that off it first',
    es: 'Este pedido lleva la receta de su cliente. Quítala primero del pedido',
  },
  prescription_of_another: {
    en: 'This prescription belongs to another customer',
    es: 'Esta receta es de otro cliente',
  },
  remake_of_another: {
    en: 'The first order belongs to another customer',
    es: 'El primer pedido es de otro cliente',
  },
  inactive: {
    en: '{name} is inactive and cannot be put on an order',
    es: '{name} está inactivo y no se puede añadir a un pedido',
  },
  stale_version: {
    en: 'This order was changed on another device after you opened it',
    es: 'Este pedido se modificó en otro dispositivo después de abrirlo',
  },
  order_closed: {
    en: 'A delivered or cancelled order cannot be edited',
    es: 'Un pedido entregado o cancelado no se puede editar',
  },
  order_cancelled: {
    en: 'A cancelled order takes no payments',
    es: 'Un pedido cancelado no admite pagos',
  },
  invalid_status: {
    en: 'This cannot be done: the order is {status}',
    es: 'No se puede hacer: el pedido está {status}',
  },
  status_pending: { en: 'pending', es: 'pendiente' },
  status_ready: { en: 'ready', es: 'listo' },
  status_delivered: { en: 'delivered', es: 'entregado' },
  status_cancelled: { en: 'cancelled', es: 'cancelado' },
  exceeds_balance: {
    en: 'The payment is more than the balance of {amount}',
    es: 'El pago supera el saldo de {amount}',
  },
  exceeds_refund_due: {
    en: 'The refund is more than the {amount} that is due',
    es: 'El reembolso supera los {amount} pendientes',
  },
  exceeds_sold: {
    en: 'Only {left} of {item} can still be returned',
    es: 'Solo se pueden devolver {left} de {item}',
  },
  already_voided: { en: 'This is already void', es: 'Esto ya está anulado' },
  already_refunded: {
    en: 'That would leave less paid than was refunded. Void the refund first',
    es: 'Quedaría pagado menos de lo reembolsado. Anula antes el reembolso',
  },
  void_not_yours: {
    en: 'Staff can void or correct only their own entries, on the day they entered them',
    es: 'El personal solo puede anular o corregir sus propios apuntes, el mismo día en que los registró',
  },
};
