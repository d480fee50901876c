export const generalMessages = {
  required: { en: 'Required', es: 'Obligatorio' },
  invalid: { en: 'This value is not valid', es: 'Este valor no es válido' },
  wrong_type: { en: 'This is the wrong kind of value', es: 'El tipo de valor no es correcto' },
  not_a_number: { en: 'Enter a number', es: 'Escribe un número' },
  not_whole: { en: 'Enter a whole number', es: 'Escribe un número entero' },
  not_text: { en: 'Enter text', es: 'Escribe un texto' },
  not_an_email: { en: 'Enter a valid e-mail address', es: 'Escribe un correo electrónico válido' },
  not_a_day: {
    en: 'Enter a real date, as YYYY-MM-DD',
    es: 'Escribe una fecha real, como AAAA-MM-DD',
  },
  day_out_of_range: {
    en: 'The year must be from 1900 to 2199',
    es: 'El año debe estar entre 1900 y 2199',
  },
  day_in_future: {
    en: 'The date cannot be after today',
    es: 'La fecha no puede ser posterior a hoy',
  },
  range_backwards: {
    en: 'The end date is before the start date',
    es: 'La fecha final es anterior a la inicial',
  },
  at_least: { en: 'Must be at least {limit}', es: 'Debe ser {limit} como mínimo' },
  at_most: { en: 'Must be at most {limit}', es: 'Debe ser {limit} como máximo' },
  above: { en: 'Must be more than {limit}', es: 'Debe ser mayor que {limit}' },
  too_short: { en: 'Use at least {limit} characters', es: 'Usa al menos {limit} caracteres' },
  too_long: { en: 'Use at most {limit} characters', es: 'Usa {limit} caracteres como máximo' },
  too_few: { en: 'Add at least {limit}', es: 'Añade al menos {limit}' },
  too_many: { en: 'At most {limit} are allowed', es: 'Se permiten {limit} como máximo' },
  one_of: { en: 'Choose one of: {choices}', es: 'Elige una opción: {choices}' },
  in_steps: { en: 'Use steps of {step}', es: 'Usa pasos de {step}' },
  holds_nul: { en: 'The text holds a NUL character', es: 'El texto contiene un carácter NUL' },
  holds_half_character: {
    en: 'The text holds a character that was cut in half',
    es: 'El texto contiene un carácter cortado por la mitad',
  },
  not_an_amount: { en: 'Enter an amount, such as 58.90', es: 'Escribe un importe, como 58,90' },
  negative_amount: { en: 'Cannot be negative', es: 'No puede ser negativo' },
  amount_too_large: { en: 'This amount is too large', es: 'Este importe es demasiado grande' },
  too_many_decimals: {
    en: 'Use at most {decimals} decimals',
    es: 'Usa {decimals} decimales como máximo',
  },
  no_decimals: {
    en: 'Use a whole amount, without decimals',
    es: 'Usa un importe entero, sin decimales',
  },
  ambiguous_number: {
    en: '“{text}” could have decimals or thousands. Write it without a thousands mark',
    es: '«{text}» puede tener decimales o miles. Escríbelo sin separador de miles',
  },
  bad_cursor: {
    en: 'This page marker is not one that the list gave out',
    es: 'Este marcador de página no procede de la lista',
  },
  bad_request: {
    en: 'The request could not be read. Send valid JSON as application/json, or a file as application/octet-stream',
    es: 'No se pudo leer la solicitud. Envía un JSON válido como application/json, o un archivo como application/octet-stream',
  },
  too_large: {
    en: 'The request is larger than the limit of {limit}',
    es: 'La solicitud supera el límite de {limit}',
  },
  too_often: {
    en: 'Too many attempts. Try again in a few minutes',
    es: 'Demasiados intentos. Vuelve a probar en unos minutos',
  },
  not_found: { en: 'Not found', es: 'No encontrado' },
  not_signed_in: { en: 'Sign in to continue', es: 'Inicia sesión para continuar' },
  no_shop: { en: 'Set up your shop first', es: 'Configura primero tu tienda' },
  owner_only: { en: 'Only the owner can do this', es: 'Solo el propietario puede hacerlo' },
  idempotency_mismatch: {
    en: 'This was already saved, with other values',
    es: 'Esto ya se guardó, con otros valores',
  },
  changed_meanwhile: {
    en: 'Someone changed this at the same moment. Nothing was saved; try again',
    es: 'Alguien lo cambió en el mismo momento. No se guardó nada; vuelve a intentarlo',
  },
  has_orders: {
    en: '{name} has orders, and so cannot be deleted. Deactivate instead',
    es: '{name} tiene pedidos y no se puede eliminar. Desactiva el registro',
  },
  disk_full: {
    en: 'The server’s disk is full or cannot be written to, so nothing was saved. Free some space and try again',
    es: 'El disco del servidor está lleno o no admite escritura, y no se guardó nada. Libera espacio y vuelve a intentarlo',
  },
  database_unavailable: {
    en: 'The database is not answering. Try again in a moment',
    es: 'La base de datos no responde. Vuelve a intentarlo en un momento',
  },
  server_fault: {
    en: 'Something went wrong on the server. Try again',
    es: 'Algo falló en el servidor. Vuelve a intentarlo',
  },
};
