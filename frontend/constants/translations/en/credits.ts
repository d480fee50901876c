export const credits = {
  title: 'Credit an amount',
  explanation:
    'For goodwill, or to write off a debt. The customer keeps the goods, and gets a credit note.',
  amount: 'Amount',
  atMost: 'With tax, and at most {{amount}}',
  writeOff: 'Write off the balance of {{amount}}',
  private: 'Stays in the shop: it is not printed',
  save: 'Save credit',
  credit: 'Credit',
  taxInIt: 'Of which {{name}}',
  left: '{{qty}} to return, worth {{amount}}',
  onCancel: 'Its day’s sales stay as they are. A credit note takes {{amount}} off today’s.',
  undo: {
    action: 'Undo',
    badge: 'Undone',
    return: 'Undo the return of {{amount}}',
    credit: 'Undo the credit of {{amount}}',
    effect: 'A debit note, dated today, puts {{amount}} back on the order.',
    stock: 'These leave the shelf again: {{goods}}',
  },
};
