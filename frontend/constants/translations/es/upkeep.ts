import type { upkeep as english } from '../en/upkeep';

export const upkeep: typeof english = {
  backups: {
    title: 'Copias de seguridad',
    newest: 'Última copia válida',
    leftDisk: 'Última copia fuera del disco del servidor',
    none: 'Aún ninguna',
    repaired: 'Se reconstruyó un índice dañado el {{when}}. Haz revisar el disco del servidor.',
    onPostgres:
      'Esta tienda se guarda en PostgreSQL, donde el servidor no hace copias. Pregunta a quien lo administra cómo se hacen.',
  },
  warnings: {
    disk_full: 'La copia de seguridad falló: su disco está lleno',
    disk_missing: 'La copia de seguridad falló: su disco no está conectado',
    damaged: 'La copia de seguridad falló: la base de datos está dañada',
    other: 'La copia de seguridad falló',
    overdue: 'La última copia de seguridad tiene más de dos días',
    one_disk: 'Ninguna copia de seguridad ha salido del disco del servidor',
    one_disk_lately: 'Hace un mes que ninguna copia sale del disco del servidor',
  },
  advice: {
    disk_full: 'Libera espacio o usa uno más grande. El servidor lo reintenta cada hora.',
    disk_missing: 'Vuelve a conectarlo al servidor, que lo busca cada hora.',
    damaged: 'Las copias anteriores se conservan. Avisa hoy a quien administra el servidor.',
    other:
      'Avisa a quien administra el servidor: sus mensajes dicen por qué. Se reintenta cada hora.',
    overdue: 'Si dentro de una hora sigue igual, avisa a quien administra el servidor.',
    one_disk:
      'Si ese disco falla, se pierde todo. Pide a quien administra el servidor que haga las copias en otro.',
    download: 'Si ese disco falla, se pierde todo. Descarga una copia y guárdala en otro lugar.',
  },
  download: {
    open: 'Descargar una copia',
    care: 'El archivo contiene los datos de todos los clientes y no tiene contraseña propia. Guárdalo en un lugar seguro que no sea el equipo del servidor, como una memoria USB en casa.',
    password: 'Tu contraseña',
    start: 'Descargar',
    done: 'Copia descargada',
  },
  clock: {
    apart:
      'La fecha del servidor es {{server}} y la de este dispositivo, {{device}}. Los pedidos llevan la del servidor, así que corrige antes el reloj equivocado.',
    held: 'No se puede guardar nada: la fecha del servidor es {{server}}, pero la tienda tiene registros del {{newest}}.',
    ownerAdvice: 'Pon en hora el equipo del servidor y se podrá volver a guardar.',
    staffAdvice: 'Avisa al propietario o pon en hora el equipo del servidor.',
    confirm: 'La fecha del servidor es correcta',
    question: '¿Hoy es {{server}}?',
    consequence:
      'Los nuevos pedidos y pagos llevarán la fecha {{server}}, y la de un pedido no se puede cambiar. Este dispositivo marca {{device}}.',
    yes: 'Sí, usar esta fecha',
  },
};
