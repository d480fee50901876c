import type { sharing as english } from '../en/sharing';

export const sharing: typeof english = {
  switchUser: 'Cambiar de usuario',
  aboutToLock: 'Este dispositivo va a bloquearse. Toca la pantalla para seguir.',
  devices: {
    title: 'Dispositivos compartidos',
    hint: 'En una tableta que usan varias personas, cada una entra con su nombre y un PIN, y los pedidos y pagos muestran quién los registró.',
    share: 'Compartir este dispositivo',
    shareMessage:
      'Se bloqueará tras 5 minutos sin uso y mostrará los nombres de tu personal. Cada persona entra una vez con su contraseña y elige un PIN.',
    confirmShare: 'Compartir',
    name: 'Nombre del dispositivo',
    usualName: 'Mostrador',
    thisOne: 'Este dispositivo',
    lastUsed: 'Último acceso: {{when}}',
    withdraw: 'Retirar',
    withdrawOne: 'Retirar {{name}}',
    withdrawThis: 'Se cerrará tu sesión aquí, y los PIN dejarán de funcionar en este dispositivo.',
    withdrawOther:
      'Se cerrará la sesión de quien lo esté usando, y los PIN dejarán de funcionar en él.',
  },
  lock: {
    who: '¿Quién atiende?',
    enterPin: 'Introduce tu PIN',
    typed: '{{typed}} de {{digits}} dígitos',
    erase: 'Borrar',
    someoneElse: 'Otra persona',
    byPassword: 'Usar contraseña',
    backToNames: 'Volver a los nombres',
    noPin: 'Aún no tienes PIN. Entra una vez con tu contraseña y elige uno.',
    blocked:
      'Tu PIN está bloqueado tras 5 intentos fallidos. Entra con tu contraseña y volverá a funcionar.',
    offline: 'No hay conexión con el servidor. Podrás desbloquear en cuanto vuelva.',
  },
  pin: {
    label: 'PIN',
    rule: 'De 4 a 8 dígitos',
    hint: 'Tu PIN solo funciona en los dispositivos compartidos de la tienda.',
    goesWithPassword: 'Si cambias tu contraseña, tendrás que elegirlo de nuevo.',
    offer: 'Este dispositivo es compartido. Con un PIN vuelves a entrar en unos toques.',
    choose: 'Elige tu PIN',
    change: 'Cambia tu PIN',
    saved: 'PIN guardado',
  },
};
