import type { staff as english } from '../en/staff';

export const staff: typeof english = {
  members: 'Miembros',
  invites: 'Invitaciones',
  invite: 'Invitar',
  inviteTitle: 'Invita a alguien',
  sendInvite: 'Enviar invitación',
  noInvites: 'No hay invitaciones pendientes',
  noInvitesHint: 'Cada persona recibe un enlace por correo y su propio acceso.',
  member: 'Miembro',
  you: 'Tú',
  deactivated: 'Desactivado',
  role: 'Rol',
  roleHint:
    'El personal atiende a clientes y cobra. Los propietarios gestionan además el inventario, los informes, el personal y la tienda.',
  active: 'Activo',
  activeHint: 'Al desactivarlo se cierra su sesión de inmediato. Sus pedidos y pagos se conservan.',
  activeHintMe: 'Al desactivarlo se cierra tu sesión, y solo otro propietario podrá reactivarte.',
  expires: 'Caduca el {{when}}',
  expired: 'Caducó el {{when}}',
  withdraw: 'Retirar',
  withdrawQuestion: '¿Retirar esta invitación?',
  withdrawHint: 'El enlace enviado a {{email}} dejará de funcionar.',
};
