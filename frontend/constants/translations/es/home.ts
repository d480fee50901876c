import type { home as english } from '../en/home';

export const home: typeof english = {
  newOrder: 'Nuevo pedido',
  pending: 'Pedidos pendientes',
  dueToday: 'Para hoy',
  unpaid: 'Por cobrar',
  ready: 'Listos para recoger',
  overdue: 'Atrasados',
  lowStock: {
    title: 'Pocas existencias',
    none: 'Todos los artículos superan su nivel de reposición.',
    all: 'Ver todos ({{total}})',
    level: '{{sku}} · reponer con {{level}}',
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
    ordersHint: 'Los totales, las existencias y lo pendiente se calculan solos.',
    import: 'Trae una hoja de cálculo',
  },
};
