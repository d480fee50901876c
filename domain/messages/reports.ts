export const reportMessages = {
  range_too_long: {
    en: 'Choose a range of at most {days} days',
    es: 'Elige un periodo de {days} días como máximo',
  },
};
