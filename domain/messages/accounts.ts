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
};
