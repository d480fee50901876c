import type { recalls as english } from '../en/recalls';

export const recalls: typeof english = {
  title: 'Avisos',
  choose: {
    title: 'Empieza por arriba',
    hint: 'Toca una fila para ver su mensaje. Al anotar el aviso aparece la siguiente persona.',
  },
  none: 'No hay nadie a quien avisar',
  eye_test: {
    title: 'Revisiones',
    hint: 'Aquí aparecen los clientes cuya última receta ha caducado o tiene más de dos años.',
    reason: 'Le toca desde el {{day}}',
    reason_undated: 'Su receta no tiene fecha',
    message:
      'Hola, {{name}}. Te escribimos de {{shop}}: ya te toca la revisión de la vista. Responde o llámanos y buscamos una hora que te venga bien.',
  },
  contact_lenses: {
    title: 'Lentes de contacto',
    hint: 'Los clientes aparecen aquí dos semanas antes de quedarse sin lentes de contacto. Para ello, cada caja del inventario necesita sus días de uso.',
    reason: 'Tiene lentes hasta el {{day}}',
    message:
      'Hola, {{name}}. Te escribimos de {{shop}}: según nuestras cuentas, tus lentes de contacto llegan hasta el {{day}}. ¿Te pedimos más?',
  },
  lenses_ran_out: {
    reason: 'Sin lentes desde el {{day}}',
    message:
      'Hola, {{name}}. Te escribimos de {{shop}}: según nuestras cuentas, se te acabaron las lentes de contacto hacia el {{day}}. ¿Te pedimos más?',
  },
  uncollected: {
    title: 'Sin recoger',
    hint: 'Aquí aparecen los pedidos que llevan una semana listos.',
    reason: '{{order}}, con retraso desde el {{day}}',
    message:
      'Hola, {{name}}. Te escribimos de {{shop}}: tu pedido {{order}} está listo y te espera. Pasa a recogerlo cuando quieras.',
  },
  lastContact: 'último aviso: {{day}}',
  note: 'Nota',
  quiet: 'Tras un aviso, sale de esta lista durante 30 días.',
  record: 'Aviso dado, siguiente',
  skip: 'Saltar',
  theirPage: 'Ver ficha',
  atEnd: 'Has llegado al final de la lista',
  dropNote: { title: '¿Salir sin guardar la nota?', action: 'Descartar la nota' },
  stop: {
    action: 'No contactar',
    title: '¿Dejar de avisar a {{name}}?',
    message:
      'Saldrá para siempre de las listas de revisiones y de lentes de contacto. Puedes cambiarlo al editar el cliente.',
    hint: 'No aparece en los avisos de revisiones ni de lentes de contacto',
  },
  contacts: 'Avisos dados',
  remove: {
    title: 'Eliminar el aviso del {{day}}',
    message: 'Si todavía le toca, volverá a la lista de avisos.',
  },
};
