export const quoteMessages = {
  quote_ordered: {
    en: 'This quote has already become order {number}.',
    es: 'Este presupuesto ya se convirtió en el pedido {number}.',
  },
  quote_of_another: {
    en: 'This quote is for another customer.',
    es: 'Este presupuesto es de otro cliente.',
  },
  quote_changed: {
    en: 'This quote was changed on another device.',
    es: 'Este presupuesto se modificó en otro dispositivo.',
  },
  currency_locked_by_quotes: {
    en: 'The shop has quotes in its present currency. Delete them first.',
    es: 'La tienda tiene presupuestos en su moneda actual. Elimínalos antes.',
  },
  doc_quote: { en: 'Quote', es: 'Presupuesto' },
  doc_valid_until: { en: 'Valid until', es: 'Válido hasta' },
  doc_not_an_invoice: {
    en: 'This is a quote, not an invoice. Its prices hold until {day}. No goods are reserved.',
    es: 'Esto es un presupuesto, no una factura. Sus precios valen hasta el {day}. No reserva artículos.',
  },
};
