import type { shop as english } from '../en/shop';

export const shop: typeof english = {
  setup: {
    title: 'Configura tu tienda',
    subtitle: 'Estos datos salen en tus facturas',
    invited:
      '¿Vas a unirte a la tienda de otra persona? No rellenes este formulario: abre el enlace de tu invitación.',
  },
  ownerOnly: 'Solo un propietario puede cambiar estos datos.',
  sections: {
    shop: 'Tu tienda',
    invoices: 'Dinero y facturas',
  },
  fields: {
    name: 'Nombre de la tienda',
    phone: 'Teléfono',
    address: 'Dirección',
    country: 'País',
    time_zone: 'Zona horaria',
    currency: 'Moneda',
    tax_rate: 'Impuesto %',
    tax_id: 'Identificación fiscal',
    invoice_prefix: 'Prefijo de factura',
    next_invoice_no: 'Siguiente número de factura',
  },
  hints: {
    country: 'Para interpretar los teléfonos',
    time_zone: 'Determina cuándo empieza tu día',
    currency: 'No cambia tras el primer pedido',
    tax_id: 'Opcional',
    invoice_prefix: 'El próximo pedido será {{number}}',
    next_invoice_no: 'Súbelo para continuar un talonario en papel',
  },
  jump: {
    title: '¿Saltar estos números de factura?',
    message:
      'El próximo pedido será {{to}} en lugar de {{from}}. El número no se podrá bajar después.',
    confirm: 'Saltar y guardar',
  },
  logo: {
    label: 'Logotipo de la tienda',
    hint: 'Una imagen PNG o JPEG. Se reduce para que quepa y se imprime en las facturas.',
    choose: 'Elegir un logotipo',
    change: 'Cambiar logotipo',
    remove: 'Quitar logotipo',
    denied:
      'No se puede elegir el logotipo porque la aplicación no tiene acceso a tus fotos. Permítelo en los ajustes del dispositivo y vuelve a intentarlo.',
    unreadable: 'No se pudo leer ese archivo como imagen. Elige un PNG o JPEG.',
  },
};
