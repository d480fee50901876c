export const customerMessages = {
  phone_without_digits: {
    en: 'Enter a phone number, with its digits',
    es: 'Escribe un teléfono, con sus dígitos',
  },
  phone_or_contact: {
    en: 'Give a phone or a family contact, not both',
    es: 'Indica un teléfono o un familiar de contacto, no ambos',
  },
  duplicate_phone: {
    en: '{name} already has this phone',
    es: '{name} ya tiene este teléfono',
  },
  phones_would_clash: {
    en: 'In this country {name} and {other} would have the same phone. Change one of them first',
    es: 'En este país, {name} y {other} tendrían el mismo teléfono. Cambia primero uno de los dos',
  },
  own_contact: {
    en: 'A customer cannot be their own family contact',
    es: 'Un cliente no puede ser su propio familiar de contacto',
  },
  has_family: {
    en: 'Family members use the phone of {name}. Give them a phone of their own first',
    es: 'Hay familiares que usan el teléfono de {name}. Dales primero un teléfono propio',
  },
  merged_with_itself: {
    en: 'Choose another customer to merge with this one',
    es: 'Elige otro cliente para unirlo con este',
  },
  merged_notes_too_long: {
    en: 'Together, their notes would be too long. Shorten them first',
    es: 'Juntas, sus notas serían demasiado largas. Acórtalas primero',
  },
  merged_note: {
    en: 'From a record merged on {day}: {details}',
    es: 'De una ficha unida el {day}: {details}',
  },
  merged_name: { en: 'name', es: 'nombre' },
  merged_phone: { en: 'phone', es: 'teléfono' },
  merged_email: { en: 'e-mail', es: 'correo' },
  merged_address: { en: 'address', es: 'dirección' },
  merged_tax_id: { en: 'tax ID', es: 'NIF' },
  merged_birth_date: { en: 'date of birth', es: 'fecha de nacimiento' },
  merged_gender: { en: 'gender', es: 'género' },
  contact_in_history: {
    en: 'This contact is part of an order’s history, so it stays',
    es: 'Este aviso forma parte del historial de un pedido, así que se conserva',
  },
  prescription_has_orders: {
    en: 'An order uses this prescription, so it cannot be deleted',
    es: 'Un pedido usa esta receta, así que no se puede eliminar',
  },
  prescription_edited: {
    en: 'Someone has just corrected the same boxes. Check their values, then save again to replace them',
    es: 'Alguien acaba de corregir las mismas casillas. Revisa sus valores y guarda de nuevo para sustituirlos',
  },
  prescription_kind_fixed: {
    en: 'A prescription stays for glasses or for contact lenses. Add a new one of the other kind',
    es: 'Una receta sigue siendo de gafas o de lentes de contacto. Añade una nueva del otro tipo',
  },
  prescription_not_for_glasses: {
    en: 'This prescription is for contact lenses. Glasses need one of their own',
    es: 'Esta receta es de lentes de contacto. Las gafas necesitan su propia receta',
  },
  only_for_glasses: {
    en: 'Contact lenses have no PD or prism',
    es: 'Las lentes de contacto no llevan DP ni prisma',
  },
  only_for_contact_lenses: {
    en: 'Only contact lenses have a base curve, a diameter and a brand',
    es: 'Solo las lentes de contacto llevan curva base, diámetro y marca',
  },
  prisms_not_crossed: {
    en: 'One prism must be in or out, and the other up or down',
    es: 'Un prisma debe ser nasal o temporal, y el otro superior o inferior',
  },
  doc_contact_prescription: { en: 'Contact lens prescription', es: 'Receta de lentes de contacto' },
  doc_power: { en: 'Power', es: 'Potencia' },
  doc_bc: { en: 'BC', es: 'CB' },
  doc_dia: { en: 'DIA', es: 'DIA' },
  doc_lens_brand: { en: 'Brand', es: 'Marca' },
  figure_out_of_range: {
    en: 'Must be from {least} to {most}',
    es: 'Debe estar entre {least} y {most}',
  },
  axis_required: {
    en: 'AXIS is required when CYL is not zero',
    es: 'El EJE es obligatorio si el CIL no es cero',
  },
  both_eyes_blank: {
    en: 'Enter a power for at least one eye',
    es: 'Escribe la graduación de al menos un ojo',
  },
  bad_eye_pd: {
    en: 'Use 20 to 40 in halves for one eye, or 40 to 80 for both',
    es: 'Usa de 20 a 40, en medios, para un ojo, o de 40 a 80 para ambos',
  },
  pd_given_twice: {
    en: 'The other box holds the PD for both eyes. Leave this one empty',
    es: 'La otra casilla ya tiene la DP de ambos ojos. Deja esta vacía',
  },
  pd_not_the_sum: {
    en: 'The PD for both eyes does not match the right and left PD',
    es: 'La DP de ambos ojos no coincide con la derecha y la izquierda',
  },
  base_required: { en: 'Choose the prism’s base', es: 'Elige la base del prisma' },
  prism_required: { en: 'Enter the prism’s amount', es: 'Escribe el valor del prisma' },
  expiry_before_date: {
    en: 'The expiry is before the prescription’s date',
    es: 'La caducidad es anterior a la fecha de la receta',
  },
};
