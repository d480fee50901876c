export const accountMessages = {
  unknown_currency: {
    en: 'Use a three-letter currency code, such as EUR',
    es: 'Usa un código de moneda de tres letras, como EUR',
  },
  unknown_time_zone: {
    en: 'Use a time zone name, such as Europe/Madrid',
    es: 'Usa un nombre de zona horaria, como Europe/Madrid',
  },
  unknown_country: {
    en: 'Use a two-letter country code, such as ES',
    es: 'Usa un código de país de dos letras, como ES',
  },
  bad_credentials: {
    en: 'The e-mail address or the password is wrong',
    es: 'El correo o la contraseña no son correctos',
  },
  email_unverified: {
    en: 'Confirm your e-mail address first, with the link that we sent you',
    es: 'Confirma primero tu correo con el enlace que te enviamos',
  },
  account_deactivated: {
    en: 'This account has been deactivated. Ask the shop’s owner',
    es: 'Esta cuenta está desactivada. Habla con el propietario de la tienda',
  },
  wrong_password: {
    en: 'This is not your current password',
    es: 'Esta no es tu contraseña actual',
  },
  pin_digits: { en: 'A PIN is 4 to 8 digits', es: 'El PIN tiene de 4 a 8 dígitos' },
  wrong_pin: {
    en: 'Wrong PIN. Tries left: {left}',
    es: 'PIN incorrecto. Intentos restantes: {left}',
  },
  pin_unusable: {
    en: 'This PIN does not work now. Sign in with your password',
    es: 'Este PIN no funciona ahora. Inicia sesión con tu contraseña',
  },
  device_not_shared: {
    en: 'This is not one of the shop’s shared devices. Sign in with your password',
    es: 'Este no es un dispositivo compartido de la tienda. Inicia sesión con tu contraseña',
  },
  device_of_another_shop: {
    en: 'This device is kept for the staff of one shop. Its owner can invite you, or withdraw the device in Shop Profile',
    es: 'Este dispositivo es solo para el personal de una tienda. Su propietario puede invitarte, o retirarlo en el perfil de la tienda',
  },
  link_expired: {
    en: 'This link has been used or has expired. Ask for a new one',
    es: 'Este enlace ya se usó o ha caducado. Pide uno nuevo',
  },
  mail_unavailable: {
    en: 'The e-mail could not be sent, because the mail server is not answering or turned it down. Check the address and try again in a moment',
    es: 'No se pudo enviar el correo: el servidor de correo no responde o lo rechazó. Revisa la dirección y vuelve a intentarlo en un momento',
  },
  sign_up_closed: {
    en: 'This server already has its shop. To work there, ask its owner for an invitation',
    es: 'Este servidor ya tiene su tienda. Para trabajar en ella, pide una invitación a su propietario',
  },
  https_required: {
    en: 'This server now takes only encrypted connections. Open {page} in this device’s browser, and follow its steps',
    es: 'Este servidor ya solo acepta conexiones cifradas. Abre {page} en el navegador de este dispositivo y sigue sus pasos',
  },
  too_slow: {
    en: 'The request did not arrive in time, and nothing was saved. Check the connection and try again',
    es: 'La solicitud no llegó a tiempo y no se guardó nada. Revisa la conexión y vuelve a intentarlo',
  },
  has_shop: {
    en: 'This account already belongs to a shop',
    es: 'Esta cuenta ya pertenece a una tienda',
  },
  in_another_shop: {
    en: 'This account already belongs to another shop. Ask to be invited at another e-mail address',
    es: 'Esta cuenta ya pertenece a otra tienda. Pide que te inviten con otro correo',
  },
  already_member: {
    en: 'This person is already on your staff list',
    es: 'Esta persona ya está en tu lista de personal',
  },
  last_owner: {
    en: 'A shop needs one active owner. Make someone else an owner first',
    es: 'La tienda necesita un propietario activo. Nombra antes a otro propietario',
  },
  currency_locked: {
    en: 'The currency cannot change after the first order or use of the till',
    es: 'La moneda no se puede cambiar después del primer pedido o del primer uso de la caja',
  },
  price_does_not_fit: {
    en: 'The price or cost of {item} cannot be written in {currency}, which has {decimals} decimals. Change it first',
    es: 'El precio o el coste de {item} no se puede expresar en {currency}, que tiene {decimals} decimales. Cámbialo primero',
  },
  invoice_no_lowered: {
    en: 'The number can only go up. The next one is {next}',
    es: 'El número solo puede subir. El siguiente es {next}',
  },
  not_a_picture: {
    en: 'The logo must be a PNG or JPEG picture',
    es: 'El logotipo debe ser una imagen PNG o JPEG',
  },
  logo_too_large: {
    en: 'The logo can be at most {kilobytes} kB, and {pixels} pixels a side',
    es: 'El logotipo puede ocupar {kilobytes} kB y medir {pixels} píxeles de lado como máximo',
  },
};
