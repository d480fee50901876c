export const accounts = {
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordRule: 'At least 8 characters',
  showTyped: 'Show what is typed',
  hideTyped: 'Hide what is typed',
  sendAgain: 'Send again',
  backToSignIn: 'Back to sign-in',
  name: {
    label: 'Your name (optional)',
    hint: 'Shown on the orders and payments that you take',
    save: 'Save name',
    ofMember: 'Name',
  },
  mailed: {
    smtp: 'We sent a message to {{email}}. It holds the next step, and may land in spam.',
    ifKnown:
      'If {{email}} has an account here, a message is on its way and may land in spam. If not, ask the shop’s owner for an invitation.',
    outbox:
      'This server sends no e-mail. The message for {{email}} is in its outbox folder, and the link is shown in the window where the server runs.',
  },
  signIn: {
    subtitle: 'Sign in to your shop',
    action: 'Sign in',
    byLink: 'Send me a link instead',
    forgot: 'Forgot password?',
    newHere: 'Sign up',
    confirmAgain: 'Send the confirmation again',
  },
  signOut: {
    question: 'Signing out discards what is not saved on this device: {{orders}}.',
    unreadable: 'an order that could not be opened',
    unnamed: 'your unfinished orders',
    confirm: 'Discard and sign out',
    keep: 'Stay signed in',
  },
  signUp: {
    title: 'Create your account',
    subtitle: 'Next you will set up your shop',
    action: 'Create account',
  },
  forgot: {
    title: 'Forgot your password?',
    subtitle: 'We will send you a link to choose a new one',
    action: 'Send link',
  },
  link: {
    confirm: {
      title: 'Confirm your address',
      action: 'Confirm',
    },
    magic: {
      title: 'Welcome',
      action: 'Sign in',
    },
    reset: {
      title: 'Choose a password',
      action: 'Save and sign in',
    },
    invite: {
      title: 'Join {{shop}}',
      action: 'Join the shop',
    },
    optionalPassword: 'Password (optional)',
    optionalPasswordHint: 'At least 8 characters. Without one, you sign in by a mailed link.',
    passwordDropped:
      'The password given at sign-up was not kept, because its confirmation was not the first link used. You can set one now.',
    otherAccount: 'This signs {{email}} out on this device.',
    openApp: 'Open in the installed app',
    carryOn: 'Continue',
  },
  server: {
    choose: 'Set the server’s address',
    current: 'Server: {{address}}',
    label: 'Server address',
    hint: 'The server prints it when it starts, such as 192.168.1.20:4280',
    unreadable: 'Enter an address such as 192.168.1.20:4280 or shop.example.com',
  },
  account: {
    change: 'Change your password',
    changeHint: 'Your other devices will be signed out.',
    set: 'Set a password',
    setHint:
      'You sign in by a mailed link now, and that will keep working. Your other devices will be signed out.',
    current: 'Current password',
    saved: 'Password saved',
  },
};
