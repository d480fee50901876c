export const customerMessages = {
  axis_required: {
    en: 'AXIS is required when CYL is not zero',
    es: 'El EJE es obligatorio si el CIL no es cero',
  },
};
