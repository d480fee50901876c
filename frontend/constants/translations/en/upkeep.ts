export const upkeep = {
  backups: {
    title: 'Backups',
    newest: 'Newest good backup',
    leftDisk: 'Last copy off the server’s disk',
    none: 'None yet',
    repaired: 'A damaged index was rebuilt on {{when}}. Have the server’s disk checked.',
    onPostgres:
      'This shop is kept in PostgreSQL, where the server makes no backups. Ask whoever runs it how it is backed up.',
  },
  warnings: {
    disk_full: 'The backup failed: its disk is full',
    disk_missing: 'The backup failed: its disk is not plugged in',
    damaged: 'The backup failed: the database is damaged',
    other: 'The backup failed',
    overdue: 'The newest backup is over two days old',
    one_disk: 'No backup has left the server’s disk',
    one_disk_lately: 'No backup has left the server’s disk for a month',
  },
  advice: {
    disk_full: 'Make room on it, or use a larger one. The server tries again every hour.',
    disk_missing: 'Plug it into the server again. The server looks for it every hour.',
    damaged: 'The earlier backups are kept. Tell whoever runs the server today.',
    other: 'Tell whoever runs the server: its output says why. It tries again every hour.',
    overdue: 'If this is still here in an hour, tell whoever runs the server.',
    one_disk: 'If that disk fails, all is lost. Ask whoever runs the server to back up to another.',
    download: 'If that disk fails, all is lost. Download a backup and keep it somewhere else.',
  },
  download: {
    open: 'Download a backup',
    care: 'The file holds every customer’s details, and has no password of its own. Keep it somewhere safe that is not the server’s computer, such as a USB stick at home.',
    password: 'Your password',
    start: 'Download',
    done: 'Backup downloaded',
  },
  clock: {
    apart:
      'The server’s date is {{server}}, and this device’s is {{device}}. Orders get the server’s date, so set the wrong clock right first.',
    held: 'Nothing can be saved: the server’s date is {{server}}, but the shop has entries from {{newest}}.',
    ownerAdvice: 'Set the clock of the server’s computer right, and then save again.',
    staffAdvice: 'Tell the owner, or set the clock of the server’s computer right.',
    confirm: 'The server’s date is right',
    question: 'Is today {{server}}?',
    consequence:
      'New orders and payments will be dated {{server}}, and an order’s date cannot be changed. This device says {{device}}.',
    yes: 'Yes, use this date',
  },
};
