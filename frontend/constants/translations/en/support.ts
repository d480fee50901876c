export const support = {
  newTicket: 'New ticket',
  helpCentre: 'Help centre',
  none: 'No tickets yet',
  noneHint: 'A ticket goes to whoever runs your server, and their reply appears here.',
  subject: 'Subject',
  message: 'Message',
  send: 'Send',
  reply: 'Reply',
  attached: 'Sent with it, about this app and device: {{facts}}',
  statuses: {
    open: 'Open',
    answered: 'Answered',
    closed: 'Closed',
  },
};
