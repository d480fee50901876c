export const bookMessages = {
  exceeds_remaining: {
    en: 'Only {amount} of this order can still be credited',
    es: 'Solo se pueden abonar {amount} de este pedido',
  },
  already_undone: { en: 'This was already undone', es: 'Esto ya se deshizo' },
  not_latest: {
    en: 'Undo the order’s later return or credit first',
    es: 'Deshaz antes la devolución o el abono posterior del pedido',
  },
};
