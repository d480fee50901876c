export const recalls = {
  title: 'Recalls',
  choose: {
    title: 'Start at the top',
    hint: 'Tap a row for its message. Recording the contact brings up the next person.',
  },
  none: 'Nobody to contact',
  eye_test: {
    title: 'Eye tests',
    hint: 'Customers show here once their newest prescription has expired or is over two years old.',
    reason: 'Due since {{day}}',
    reason_undated: 'Their prescription has no date',
    message:
      'Hello {{name}}, this is {{shop}}. Your eye test is due. Reply or call us, and we will find a time that suits you.',
  },
  contact_lenses: {
    title: 'Contact lenses',
    hint: 'Customers show here two weeks before their lenses run out. For that, each box in Inventory needs its days of wear.',
    reason: 'Lenses last until {{day}}',
    message:
      'Hello {{name}}, this is {{shop}}. By our count, your contact lenses last until {{day}}. Shall we order more for you?',
  },
  lenses_ran_out: {
    reason: 'Lenses ran out on {{day}}',
    message:
      'Hello {{name}}, this is {{shop}}. By our count, your contact lenses ran out around {{day}}. Shall we order more for you?',
  },
  uncollected: {
    title: 'Not collected',
    hint: 'Orders show here once they have been ready for a week.',
    reason: '{{order}}, overdue since {{day}}',
    message:
      'Hello {{name}}, this is {{shop}}. Your order {{order}} is ready and waiting for you. Come by whenever it suits you.',
  },
  lastContact: 'contacted {{day}}',
  note: 'Note',
  quiet: 'A contact takes them off this list for 30 days.',
  record: 'Contacted, next',
  skip: 'Skip',
  theirPage: 'Their page',
  atEnd: 'That was the last one on the list',
  dropNote: { title: 'Leave without saving the note?', action: 'Drop the note' },
  stop: {
    action: 'Do not contact',
    title: 'Stop recalling {{name}}?',
    message:
      'They leave the lists for eye tests and contact lenses for good. You can change this by editing the customer.',
    hint: 'Leaves them off the recalls for eye tests and contact lenses',
  },
  contacts: 'Contacted',
  remove: {
    title: 'Delete the contact of {{day}}',
    message: 'If they are still due, they return to the recall list.',
  },
};
