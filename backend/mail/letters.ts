import type { LinkPurpose } from '@optical-shop/domain/accounts';
import type { Language } from '@optical-shop/domain/messages';
import type { Letter } from './mailer';

/** `has_account` and `no_account` tell the address's holder what our answer may not reveal. */
export type LetterKind = LinkPurpose | 'has_account' | 'no_account';

interface Wording {
  subject: string;
  body: string;
}

const WORDING: Record<Language, Record<LetterKind, Wording>> = {
  en: {
    confirm: {
      subject: 'Confirm your e-mail address',
      body: 'Open this link within a day to finish creating your Optical Shop account:',
    },
    magic: {
      subject: 'Your sign-in link',
      body: 'Open this link within 30 minutes to sign in to Optical Shop:',
    },
    reset: {
      subject: 'Choose a new password',
      body: 'Open this link within an hour to choose a new password for Optical Shop:',
    },
    invite: {
      subject: 'Join {shop} on Optical Shop',
      body: 'You are invited to work with {shop} in Optical Shop. Open this link within 7 days to join:',
    },
    has_account: {
      subject: 'You already have an account',
      body: 'This address already has an Optical Shop account, and its password has not changed. Open this link within 30 minutes to sign in:',
    },
    no_account: {
      subject: 'No account at this address',
      body: 'A new Optical Shop password was asked for, but this address has no account. You may have signed up with another one.',
    },
  },
  es: {
    confirm: {
      subject: 'Confirma tu correo electrónico',
      body: 'Abre este enlace antes de un día para terminar de crear tu cuenta de Optical Shop:',
    },
    magic: {
      subject: 'Tu enlace para iniciar sesión',
      body: 'Abre este enlace antes de 30 minutos para iniciar sesión en Optical Shop:',
    },
    reset: {
      subject: 'Elige una contraseña nueva',
      body: 'Abre este enlace antes de una hora para elegir una contraseña nueva de Optical Shop:',
    },
    invite: {
      subject: 'Únete a {shop} en Optical Shop',
      body: 'Te invitan a trabajar con {shop} en Optical Shop. Abre este enlace antes de 7 días para unirte:',
    },
    has_account: {
      subject: 'Ya tienes una cuenta',
      body: 'Este correo ya tiene una cuenta de Optical Shop, y su contraseña no ha cambiado. Abre este enlace antes de 30 minutos para iniciar sesión:',
    },
    no_account: {
      subject: 'No hay ninguna cuenta con este correo',
      body: 'Se pidió una contraseña nueva de Optical Shop, pero este correo no tiene cuenta. Puede que te registraras con otro.',
    },
  },
};

const CLOSING: Record<Language, string> = {
  en: 'If you did not expect this message, ignore it.',
  es: 'Si no esperabas este mensaje, ignóralo.',
};

export function writeLetter(
  kind: LetterKind,
  language: Language,
  { to, link, shop = '' }: { to: string; link?: string; shop?: string },
): Letter {
  const { subject, body } = WORDING[language][kind];
  // On one line, so that a shop's name cannot pass for a paragraph of ours.
  const fill = (text: string): string =>
    text.replace('{shop}', () => shop.replace(/[\s\p{Cc}]+/gu, ' '));
  const text = [fill(body), link, CLOSING[language]].filter(Boolean).join('\n\n');
  return { to, subject: fill(subject), text, link };
}
