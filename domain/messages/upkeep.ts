export const upkeepMessages = {
  clock_behind: {
    en: 'Not saved: the server’s clock says {today}, but the shop has entries from {newest}. Set its clock right, or have the owner confirm the date',
    es: 'No se guardó: el reloj del servidor marca {today}, pero la tienda tiene registros del {newest}. Pon el reloj en hora o pide al propietario que confirme la fecha',
  },
  download_unavailable: {
    en: 'A backup can be downloaded only from a server that keeps one shop, on SQLite. Ask whoever runs this one',
    es: 'Solo se puede descargar una copia de un servidor con una sola tienda, en SQLite. Pídela a quien administra este',
  },
  password_needed: {
    en: 'Your account has no password yet. Set one under Account first',
    es: 'Tu cuenta aún no tiene contraseña. Crea una primero en Cuenta',
  },
  backup_damaged: {
    en: 'The database is damaged, so no sound copy can be made. Tell whoever runs the server today',
    es: 'La base de datos está dañada y no se puede hacer una copia válida. Avisa hoy a quien administra el servidor',
  },
};
