export const inventoryMessages = {
  insufficient_stock: { en: 'Only {left} left of {item}', es: 'Solo quedan {left} de {item}' },
  duplicate_sku: { en: '{item} already has this SKU', es: '{item} ya tiene este SKU' },
  duplicate_barcode: {
    en: '{item} already has this barcode',
    es: '{item} ya tiene este código de barras',
  },
  no_change: { en: 'Enter a quantity other than 0', es: 'Escribe una cantidad distinta de 0' },
  too_much_stock: {
    en: 'The stock of {item} can be at most {limit} units',
    es: 'Las existencias de {item} pueden ser de {limit} unidades como máximo',
  },
  stock_value_too_large: {
    en: 'Quantity × cost of {item} is too large. Check both',
    es: 'La cantidad por el coste de {item} es demasiado grande. Revisa ambos',
  },
};
