import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  passwordRule: 'Al menos 8 caracteres',
  showTyped: 'Mostrar lo escrito',
  hideTyped: 'Ocultar lo escrito',
  sendAgain: 'Enviar de nuevo',
  backToSignIn: 'Volver al inicio de sesión',
  name: {
    label: 'Tu nombre (opcional)',
    hint: 'Aparece en los pedidos y pagos que registras',
    save: 'Guardar nombre',
    ofMember: 'Nombre',
  },
  mailed: {
    smtp: 'Enviamos un mensaje a {{email}} con el siguiente paso. Puede llegar como correo no deseado.',
    ifKnown:
      'Si {{email}} tiene una cuenta aquí, recibirá un mensaje, quizá como correo no deseado. Si no, pide una invitación al propietario de la tienda.',
    outbox:
      'Este servidor no envía correos. El mensaje para {{email}} está en su carpeta outbox, y el enlace aparece en la ventana donde se ejecuta el servidor.',
  },
  signIn: {
    subtitle: 'Entra en tu tienda',
    action: 'Iniciar sesión',
    byLink: 'Prefiero recibir un enlace',
    forgot: '¿Olvidaste la contraseña?',
    newHere: 'Regístrate',
    confirmAgain: 'Reenviar la confirmación',
  },
  signOut: {
    question:
      'Al cerrar sesión se descarta lo que no está guardado en este dispositivo: {{orders}}.',
    unreadable: 'un pedido que no se pudo abrir',
    unnamed: 'tus pedidos sin terminar',
    confirm: 'Descartar y cerrar sesión',
    keep: 'Seguir en la sesión',
  },
  signUp: {
    title: 'Crea tu cuenta',
    subtitle: 'Después configurarás tu tienda',
    action: 'Crear cuenta',
  },
  forgot: {
    title: '¿Olvidaste la contraseña?',
    subtitle: 'Te enviaremos un enlace para elegir otra',
    action: 'Enviar enlace',
  },
  link: {
    confirm: {
      title: 'Confirma tu correo',
      action: 'Confirmar',
    },
    magic: {
      title: 'Te damos la bienvenida',
      action: 'Iniciar sesión',
    },
    reset: {
      title: 'Elige una contraseña',
      action: 'Guardar e iniciar sesión',
    },
    invite: {
      title: 'Únete a {{shop}}',
      action: 'Unirme a la tienda',
    },
    optionalPassword: 'Contraseña (opcional)',
    optionalPasswordHint: 'Al menos 8 caracteres. Sin ella, entrarás con un enlace por correo.',
    passwordDropped:
      'La contraseña del registro no se guardó, porque su confirmación no fue el primer enlace usado. Puedes elegir una ahora.',
    otherAccount: 'Esto cerrará la sesión de {{email}} en este dispositivo.',
    openApp: 'Abrir en la aplicación instalada',
    carryOn: 'Continuar',
  },
  server: {
    choose: 'Indica la dirección del servidor',
    current: 'Servidor: {{address}}',
    label: 'Dirección del servidor',
    hint: 'El servidor la muestra al arrancar, como 192.168.1.20:4280',
    unreadable: 'Escribe una dirección como 192.168.1.20:4280 o tienda.example.com',
  },
  account: {
    change: 'Cambia tu contraseña',
    changeHint: 'Se cerrará la sesión en tus otros dispositivos.',
    set: 'Crea una contraseña',
    setHint:
      'Ahora entras con un enlace por correo, que seguirá funcionando. Se cerrará la sesión en tus otros dispositivos.',
    current: 'Contraseña actual',
    saved: 'Contraseña guardada',
  },
};
