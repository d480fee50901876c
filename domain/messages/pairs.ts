export const pairMessages = {
  pair_empty: {
    en: 'This pair has nothing in it. Add its lenses, or undo it with ×.',
    es: 'Estas gafas no tienen nada. Añade sus lentes o deshazlas con ×.',
  },
  no_such_pair: { en: 'The order has no such pair', es: 'El pedido no tiene ese par' },
  pairs_left_out: {
    en: 'This order has pairs, so an edit must send them. Update the app and try again',
    es: 'Este pedido tiene pares, y al editarlo hay que enviarlos. Actualiza la aplicación y vuelve a intentarlo',
  },
  prescription_not_for_contact_lenses: {
    en: 'This prescription is for glasses. Contact lenses need one of their own',
    es: 'Esta receta es de gafas. Las lentes de contacto necesitan su propia receta',
  },
  received_before_sent: {
    en: 'A pair cannot come back before it was sent',
    es: 'Un par no puede volver antes de enviarse',
  },
  no_readings: { en: 'Enter at least one reading', es: 'Escribe al menos una lectura' },
  nothing_to_check_against: {
    en: 'The order has no prescription for glasses to check against',
    es: 'El pedido no tiene una receta de gafas con la que comparar',
  },
  no_failed_check: {
    en: 'This pair has no failed check to decide about',
    es: 'Este par no tiene ninguna comprobación fallida por resolver',
  },
  accepting_needs_reason: {
    en: 'Say why the pair is accepted',
    es: 'Indica por qué se acepta el par',
  },
  failed_its_check: { en: 'A pair failed its check', es: 'Un par no superó la comprobación' },
  credit_stands: {
    en: 'This order has a return or a credit. Undo that first',
    es: 'Este pedido tiene una devolución o un abono. Deshazlo primero',
  },
  made_to_order: {
    en: '{item} is made to order, and has no stock',
    es: '{item} se fabrica por encargo y no tiene existencias',
  },
  has_stock: {
    en: 'Only an item with no stock can be made to order',
    es: 'Solo un artículo sin existencias puede ser por encargo',
  },
  rate_for_prescriptions: {
    en: 'Prescription glasses have this rate. Give them another first',
    es: 'Las gafas graduadas tienen este tipo. Asígnales otro primero',
  },
};
