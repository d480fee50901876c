export const shop = {
  setup: {
    title: 'Shop Setup',
    subtitle: 'These details go on your invoices',
    invited: 'Joining someone else’s shop? Skip this form and open the link in your invitation.',
  },
  ownerOnly: 'Only an owner can change these details.',
  sections: {
    shop: 'Your shop',
    invoices: 'Money and invoices',
  },
  fields: {
    name: 'Shop name',
    phone: 'Phone',
    address: 'Address',
    country: 'Country',
    time_zone: 'Time zone',
    currency: 'Currency',
    tax_rate: 'Tax rate %',
    tax_id: 'Tax ID',
    invoice_prefix: 'Invoice prefix',
    next_invoice_no: 'Next invoice number',
  },
  hints: {
    country: 'For reading phone numbers',
    time_zone: 'Decides when your day starts',
    currency: 'Fixed after the first order',
    tax_id: 'Optional',
    invoice_prefix: 'The next order will be {{number}}',
    next_invoice_no: 'Raise it to carry on from a paper book',
  },
  jump: {
    title: 'Skip these invoice numbers?',
    message:
      'The next order will be {{to}} instead of {{from}}. The number cannot be lowered again.',
    confirm: 'Skip and save',
  },
  logo: {
    label: 'The shop’s logo',
    hint: 'A PNG or JPEG picture. It is shrunk to fit, and printed on invoices.',
    choose: 'Choose a logo',
    change: 'Change logo',
    remove: 'Remove logo',
    denied:
      'The logo cannot be chosen, because this app may not see your photos. Allow it in the device’s settings and try again.',
    unreadable: 'That file could not be read as a picture. Choose a PNG or JPEG.',
  },
};
