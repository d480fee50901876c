export const bookMessages = {
  exceeds_remaining: {
    en: 'Only {amount} of this order can still be credited',
    es: 'Solo se pueden abonar {amount} de este pedido',
  },
  commission_changed: {
    en: 'Someone changed the commission meanwhile, so only some earlier orders got this one. Save again to finish',
    es: 'Alguien cambió la comisión entretanto y solo algunos pedidos anteriores recibieron esta. Guarda de nuevo para terminar',
  },
  already_undone: { en: 'This was already undone', es: 'Esto ya se deshizo' },
  not_latest: {
    en: 'Undo the order’s later return or credit first',
    es: 'Deshaz antes la devolución o el abono posterior del pedido',
  },
};
