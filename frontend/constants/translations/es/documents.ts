import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  title: 'Documentos',
  invoicePdf: 'Factura en PDF',
  invoiceCsv: 'Factura en CSV',
  labTicket: 'Orden de taller',
};
