export const inventoryMessages = {
  insufficient_stock: { en: 'Only {left} left of {item}', es: 'Solo quedan {left} de {item}' },
  duplicate_sku: { en: '{item} already has this SKU', es: '{item} ya tiene este SKU' },
  duplicate_barcode: {
    en: '{item} already has this barcode',
    es: '{item} ya tiene este código de barras',
  },
  duplicate_supplier: {
    en: 'Another supplier has this name',
    es: 'Otro proveedor tiene este nombre',
  },
  too_many_suppliers: {
    en: 'A shop can have {limit} suppliers',
    es: 'Una tienda puede tener {limit} proveedores',
  },
  supplier_has_orders: {
    en: '{name} has supplier orders, and so is kept',
    es: '{name} tiene pedidos, así que se conserva',
  },
  item_listed_twice: { en: 'List each item once', es: 'Pon cada artículo una sola vez' },
  ordered_meanwhile: {
    en: 'What is on order of {item} has changed. Nothing was ordered: check the list again',
    es: 'Ha cambiado lo pedido de {item}. No se pidió nada: revisa la lista',
  },
  received_meanwhile: {
    en: 'Goods of {order} were received while you were counting, perhaps these same ones. Check what is still due',
    es: 'Mientras contabas se recibió mercancía de {order}, quizá esta misma. Revisa lo que falta por llegar',
  },
  received_already: {
    en: '{qty} × {item} came into stock in the last 24 hours, entered by {name}. If these are the same goods, they would count twice',
    es: 'En las últimas 24 horas entraron {qty} × {item}, que anotó {name}. Si es la misma mercancía, contaría dos veces',
  },
  supplier_order_over: {
    en: '{order} is already received or closed',
    es: '{order} ya está recibido o cerrado',
  },
  count_under_way: {
    en: 'These items are already being counted. Finish or discard that count first',
    es: 'Estos artículos ya se están contando. Termina o descarta antes ese recuento',
  },
  count_finished: { en: 'This count is already finished', es: 'Este recuento ya está terminado' },
  not_in_count: {
    en: '{item} is not in the category that is being counted',
    es: '{item} no es de la categoría que se está contando',
  },
  none_counted: {
    en: 'Not that many of {item} were counted',
    es: 'No se han contado tantas unidades de {item}',
  },
  is_on_order: {
    en: 'It is on a supplier order. Close that first',
    es: 'Está en un pedido a proveedor. Ciérralo antes',
  },
  range_too_large: {
    en: 'A range holds at most {limit} items. Add it in parts',
    es: 'Una gama admite {limit} artículos como máximo. Añádela por partes',
  },
  doc_supplier_order: { en: 'Purchase order', es: 'Pedido' },
  doc_supplier: { en: 'Supplier', es: 'Proveedor' },
  doc_supplier_email: { en: 'Email', es: 'Correo' },
  doc_brand_of_goods: { en: 'Brand', es: 'Marca' },
  doc_barcode: { en: 'Barcode', es: 'Código de barras' },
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
