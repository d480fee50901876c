export const documents = {
  title: 'Documents',
  invoicePdf: 'Invoice PDF',
  invoiceCsv: 'Invoice CSV',
  labTicket: 'Lab ticket',
};
