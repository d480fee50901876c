import type { scanning as english } from '../en/scanning';

export const scanning: typeof english = {
  title: 'Escanear un código',
  aim: 'Coloca el código dentro del marco',
  asking: 'Esperando a la cámara',
  denied: 'No hay cámara, o esta aplicación no puede usarla. Escribe el código.',
  failed: 'No se pudo iniciar la cámara. Escribe el código.',
  lightOn: 'Encender la luz',
  lightOff: 'Apagar la luz',
  code: 'Escribe el código',
  useCode: 'Usar código',
  counted: 'Contado: {{name}} × {{times}}',
  inactive: '{{name}} está inactivo y no se puede añadir a un pedido',
  ticketNotItem: 'Es una orden de taller, no un artículo',
  covered: '{{code}} no se leyó. Cierra este diálogo y escanéalo de nuevo.',
  notTaken: 'Lectura no aceptada',
  unknown: {
    title: 'Código desconocido',
    forOwner: 'Ningún artículo ni pedido tiene este código.',
    forStaff:
      'Ningún artículo ni pedido tiene este código. El propietario puede crear el artículo.',
    add: 'Añadir como artículo nuevo',
    again: 'Escanear de nuevo',
  },
};
