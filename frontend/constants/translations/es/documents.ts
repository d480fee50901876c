import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  title: 'Documentos',
  invoicePdf: 'Factura en PDF',
  invoiceCsv: 'Factura en CSV',
  labTicket: 'Orden de taller',
  printInvoice: 'Imprimir factura',
  invoiceOn: 'Factura en {{paper}}',
  print: 'Imprimir {{name}}',
  details: {
    outdated: 'Los datos de la tienda o del cliente han cambiado desde este pedido.',
    use: 'Usar los datos de hoy',
    confirm: 'Usarlos',
    effect:
      '{{number}} y sus notas de crédito se imprimirán con estos cambios. Ningún importe cambia, y el historial del pedido conserva los datos anteriores.',
    refreshed: 'Datos de la factura actualizados',
    change: '{{what}}: {{before}} → {{after}}',
    none: 'ninguno',
    taxName: 'Nombre del impuesto',
    taxHalves: 'Mitades del impuesto',
    buyer: {
      name: 'Nombre del cliente',
      address: 'Dirección del cliente',
      tax_id: 'NIF del cliente',
    },
    seller: {
      name: 'Nombre de la tienda',
      address: 'Dirección de la tienda',
      tax_id: 'NIF de la tienda',
    },
  },
  paper: 'Papel',
  paperSize: 'Tamaño del papel',
  paperHint: 'El que tiene tu impresora',
  papers: { a4: 'A4', letter: 'Carta', '80mm': 'Rollo de 80 mm', '58mm': 'Rollo de 58 mm' },
  footer: 'Pie de factura',
  footerHint: 'Opcional. Sale al final de cada factura; por ejemplo, tus condiciones de garantía',
};
