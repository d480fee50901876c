import type { credits as english } from '../en/credits';

export const credits: typeof english = {
  title: 'Abonar un importe',
  explanation:
    'Como atención al cliente o para dar una deuda por perdida. El cliente se queda los artículos y recibe una nota de crédito.',
  amount: 'Importe',
  atMost: 'Con impuestos, y {{amount}} como máximo',
  writeOff: 'Dar por perdido el saldo de {{amount}}',
  private: 'Queda en la tienda: no se imprime',
  save: 'Guardar abono',
  credit: 'Abono',
  taxInIt: 'De ello, {{name}}',
  left: 'Sin devolver: {{qty}}, por {{amount}}',
  onCancel: 'Las ventas de su día no cambian. Una nota de crédito resta {{amount}} de las de hoy.',
  undo: {
    action: 'Deshacer',
    badge: 'Deshecho',
    return: 'Deshacer la devolución de {{amount}}',
    credit: 'Deshacer el abono de {{amount}}',
    effect: 'Una nota de débito con fecha de hoy vuelve a sumar {{amount}} al pedido.',
    stock: 'Vuelven a salir del stock: {{goods}}',
  },
};
