import type { home as english } from '../en/home';

export const home: typeof english = {
  newOrder: 'Nuevo pedido',
  quickSale: 'Venta rápida',
  pending: 'Pedidos pendientes',
  dueToday: 'Para hoy',
  unpaid: 'Por cobrar',
  ready: 'Listos para recoger',
  overdue: 'Atrasados',
  to_send: 'Por enviar al taller',
  at_lab: 'En el taller',
  late: 'Con retraso del taller',
  untold: '{{total}} sin avisar',
  lowStock: {
    title: 'Stock bajo',
    none: 'Todos los artículos superan su stock mínimo.',
    all: 'Ver todos ({{total}})',
    level: '{{sku}} · mínimo {{level}}',
    out: 'Agotado',
    left_one: 'Queda {{count}}',
    left_other: 'Quedan {{count}}',
  },
  week: {
    none: 'Sin ventas en los últimos 7 días',
    total: '{{total}} en total',
  },
  steps: {
    title: 'Pon en marcha tu tienda',
    items: 'Llena las estanterías',
    itemsHint: 'Monturas, lentes y todo lo que vendas.',
    customers: 'Registra a quien atiendes',
    customersHint: 'Basta con un nombre y un teléfono.',
    orders: 'Haz la primera venta',
    ordersHint: 'Los totales, el stock y lo pendiente se calculan solos.',
    import: 'Trae una hoja de cálculo',
  },
};
