export const SHOP_DEFAULTS = {
  name: 'Test Optics',
  address: '1 Test Street',
  phone: '+1 202 555 0100',
  currency: 'EUR',
  tax_rate: 10,
  invoice_prefix: 'INV-',
  time_zone: 'UTC',
  country: 'US',
};
