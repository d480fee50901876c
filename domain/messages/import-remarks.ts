/** What an import says of whatever it assumes, links or leaves out. */
export const importRemarks = {
  powers_left_out: {
    en: 'These columns seem to hold powers, and are left out: {columns}. Choose what each is read as',
    es: 'Estas columnas parecen contener graduaciones y quedan fuera: {columns}. Elige cómo se lee cada una',
  },
  columns_left_out: {
    en: 'These columns hold values and are left out: {columns}',
    es: 'Estas columnas tienen valores y quedan fuera: {columns}',
  },
  eyes_assumed: {
    en: 'Read as the right eye: {right}. Read as the left eye: {left}. Check this in the first rows',
    es: 'Se lee como ojo derecho: {right}. Se lee como ojo izquierdo: {left}. Compruébalo en las primeras filas',
  },
  first_row_kept: {
    en: 'The file has no header, so this row is imported too',
    es: 'El archivo no tiene encabezados, así que esta fila también se importa',
  },
  rows_above_header: {
    en: 'What stands above the header in row {row} is left out',
    es: 'Lo que hay encima del encabezado de la fila {row} queda fuera',
  },
  linked_as_family: {
    en: '{name} has the same phone, {phone}, so the two are linked as a family',
    es: '{name} tiene el mismo teléfono, {phone}, así que se enlazan como familia',
  },
  joined_to_row: {
    en: 'Added to {name}, of row {row}',
    es: 'Se añade a {name}, de la fila {row}',
  },
  joined_to_customer: {
    en: 'Added to {name}, who is already in the shop',
    es: 'Se añade a {name}, que ya está en la tienda',
  },
  value_left_out: {
    en: '{name} keeps what the shop has. “{text}” under {column} is left out',
    es: '{name} conserva lo que tiene la tienda. «{text}», en {column}, queda fuera',
  },
  kept_in_notes: {
    en: 'Kept in the notes: {text}',
    es: 'Se guarda en las notas: {text}',
  },
  gender_code: {
    en: 'The gender “{text}” is a code, so it is left blank',
    es: 'El género «{text}» es un código, así que se deja en blanco',
  },
  no_figures: {
    en: 'The row has no powers, so “{text}” under {column} is left out',
    es: 'La fila no tiene graduación, así que «{text}», en {column}, queda fuera',
  },
  no_prescription_date: {
    en: 'The prescription has no date. It counts as their oldest, and as due for an eye test',
    es: 'La receta no tiene fecha. Cuenta como la más antigua y como pendiente de revisión',
  },
  read_as_contact_lenses: {
    en: 'Read as contact lenses, since it has a base curve or a diameter',
    es: 'Se lee como lentes de contacto, porque tiene curva base o diámetro',
  },
  doctor_added: {
    en: '{name} is added to the doctors',
    es: '{name} se añade a los médicos',
  },
  several_doctors: {
    en: 'Several doctors are called {name}. The prescription gets the first',
    es: 'Hay varios médicos llamados {name}. La receta se asigna al primero',
  },
  supplier_added: {
    en: '{name} is added to the suppliers',
    es: '{name} se añade a los proveedores',
  },
  supplier_left_out: {
    en: 'A shop has at most {most} suppliers, so “{text}” is left out',
    es: 'Una tienda tiene como máximo {most} proveedores, así que «{text}» queda fuera',
  },
  second_code: {
    en: 'An item has one SKU and one barcode, so {text} is left out',
    es: 'Un artículo tiene un solo SKU y un solo código de barras, así que {text} queda fuera',
  },
  negative_stock: {
    en: 'The quantity is {count}, so the item starts with none',
    es: 'La cantidad es {count}, así que el artículo empieza sin stock',
  },
  comes_in_inactive: {
    en: 'The file says that it is not on sale, so it comes in inactive',
    es: 'El archivo indica que no está a la venta, así que entra como inactivo',
  },
  unknown_category: {
    en: 'The category “{text}” is read as “Other”',
    es: 'La categoría «{text}» se lee como «Otros»',
  },
  stock_kept: {
    en: '{name} keeps its stock of {quantity}. The file says {text}',
    es: '{name} conserva su stock ({quantity}). El archivo indica {text}',
  },
  item_differs: {
    en: '{name} is already in the shop, and differs in {columns}. It changes only if you choose to update',
    es: '{name} ya está en la tienda y difiere en {columns}. Solo cambia si eliges actualizar',
  },
};
