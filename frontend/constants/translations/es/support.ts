import type { support as english } from '../en/support';

export const support: typeof english = {
  newTicket: 'Nueva consulta',
  helpCentre: 'Centro de ayuda',
  none: 'Aún no hay consultas',
  noneHint: 'La consulta llega a quien administra tu servidor, y su respuesta aparece aquí.',
  subject: 'Asunto',
  message: 'Mensaje',
  send: 'Enviar',
  reply: 'Respuesta',
  attached: 'Se adjunta, sobre esta aplicación y dispositivo: {{facts}}',
  statuses: {
    open: 'Abierta',
    answered: 'Respondida',
    closed: 'Cerrada',
  },
};
