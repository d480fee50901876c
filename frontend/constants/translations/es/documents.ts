import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  title: 'Documentos',
  invoicePdf: 'Factura en PDF',
  invoiceCsv: 'Factura en CSV',
  labTicket: 'Orden de taller',
  printInvoice: 'Imprimir factura',
  invoiceOn: 'Factura en {{paper}}',
  paper: 'Papel',
  paperSize: 'Tamaño del papel',
  paperHint: 'El que tiene tu impresora',
  papers: { a4: 'A4', letter: 'Carta', '80mm': 'Rollo de 80 mm', '58mm': 'Rollo de 58 mm' },
  footer: 'Pie de factura',
  footerHint: 'Opcional. Sale al final de cada factura; por ejemplo, tus condiciones de garantía',
};
