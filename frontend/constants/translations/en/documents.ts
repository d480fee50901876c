export const documents = {
  title: 'Documents',
  invoicePdf: 'Invoice PDF',
  invoiceCsv: 'Invoice CSV',
  labTicket: 'Lab ticket',
  printInvoice: 'Print invoice',
  invoiceOn: 'Invoice on {{paper}}',
  paper: 'Paper',
  paperSize: 'Paper size',
  paperHint: 'What your printer is loaded with',
  papers: {
    a4: 'A4',
    letter: 'Letter',
    '80mm': '80 mm receipt roll',
    '58mm': '58 mm receipt roll',
  },
  footer: 'Invoice footer',
  footerHint: 'Optional. Printed at the end of each invoice, such as your warranty terms',
};
