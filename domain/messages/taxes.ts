export const taxMessages = {
  standard_rate: { en: 'Standard', es: 'General' },
  standard_rate_named: {
    en: 'The standard rate cannot be renamed',
    es: 'El tipo general no se puede renombrar',
  },
  standard_rate_stays: {
    en: 'The standard rate cannot be deleted',
    es: 'El tipo general no se puede eliminar',
  },
  duplicate_rate: {
    en: 'The shop already has a rate called {name}',
    es: 'La tienda ya tiene un tipo llamado {name}',
  },
  too_many_rates: {
    en: 'A shop can have up to {limit} rates besides the standard one',
    es: 'Una tienda puede tener hasta {limit} tipos además del general',
  },
  in_use: {
    en: '{item} has this rate. Give every item that has it another rate first',
    es: '{item} tiene este tipo. Asigna antes otro tipo a todos los artículos que lo tienen',
  },
  rate_deleted: {
    en: 'This tax rate no longer exists. Choose another',
    es: 'Este tipo impositivo ya no existe. Elige otro',
  },
  both_halves: {
    en: 'Name both halves of the tax, or neither',
    es: 'Pon nombre a las dos mitades del impuesto, o a ninguna',
  },
  discount_above_line: {
    en: 'The discount cannot be more than the line’s amount',
    es: 'El descuento no puede superar el importe de la línea',
  },
  total_changed: {
    en: 'The total is now {amount}, so nothing was saved. Check it and save again',
    es: 'El total es ahora {amount}, así que no se guardó nada. Revísalo y vuelve a guardar',
  },
};
