import type { Language } from '@optical-shop/domain/messages';

const en = {
  title: 'Connect a tablet',
  why: 'Do this once on each tablet, phone or computer. It keeps passwords and prescriptions private on the shop’s Wi-Fi, and lets the browser use the camera.',
  scan: 'Reading this on another screen? Point the tablet’s camera at this code, or type:',
  code: 'QR code of this page’s address',
  get: 'Get the certificate',
  download: 'Download the certificate',
  check:
    'It is named <b>{name}</b>. Its SHA-256 fingerprint must be the one shown on the server’s own screen:',
  install: 'Install it',
  devices: {
    'iPad and iPhone': [
      'Download it in Safari, and tap <b>Allow</b>.',
      'In Settings, tap <b>Profile Downloaded</b>, then <b>Install</b>.',
      'In <b>General › About › Certificate Trust Settings</b>, turn on <b>{name}</b>.',
    ],
    Android: [
      'Download it, and keep the file if the browser asks.',
      'In Settings, search for <b>CA certificate</b>. It is under <b>Security › Encryption &amp; credentials › Install a certificate</b>.',
      'Tap <b>Install anyway</b>, and choose <b>optical-shop.crt</b>.',
    ],
    'A computer': [
      'In the browser’s settings, search for <b>certificates</b>, and import the file as a trusted authority.',
    ],
  } as Record<string, string[]>,
  open: 'Open the shop',
  app: 'Bookmark it there. In the installed app, enter this as the server’s address:',
};

const es: typeof en = {
  title: 'Conectar una tableta',
  why: 'Hazlo una vez en cada tableta, teléfono u ordenador. Así las contraseñas y las recetas van protegidas por la wifi de la tienda, y el navegador puede usar la cámara.',
  scan: '¿Lees esto en otra pantalla? Apunta a este código con la cámara de la tableta, o escribe:',
  code: 'Código QR con la dirección de esta página',
  get: 'Obtén el certificado',
  download: 'Descargar el certificado',
  check:
    'Se llama <b>{name}</b>. Su huella SHA-256 debe ser la que aparece en la pantalla del propio servidor:',
  install: 'Instálalo',
  devices: {
    'iPad y iPhone': [
      'Descárgalo en Safari y toca <b>Permitir</b>.',
      'En Ajustes, toca <b>Perfil descargado</b> y luego <b>Instalar</b>.',
      'En <b>General › Información › Ajustes de confianza de los certificados</b>, activa <b>{name}</b>.',
    ],
    Android: [
      'Descárgalo y conserva el archivo si el navegador lo pregunta.',
      'En Ajustes, busca <b>Certificado de CA</b>. Está en <b>Seguridad › Cifrado y credenciales › Instalar un certificado</b>.',
      'Toca <b>Instalar de todos modos</b> y elige <b>optical-shop.crt</b>.',
    ],
    'Un ordenador': [
      'En los ajustes del navegador, busca <b>certificados</b> e importa el archivo como autoridad de confianza.',
    ],
  },
  open: 'Abrir la tienda',
  app: 'Guárdala en marcadores. En la aplicación instalada, escribe esto como dirección del servidor:',
};

export const CONNECT_WORDING: Record<Language, typeof en> = { en, es };
