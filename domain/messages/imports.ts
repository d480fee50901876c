import { importRemarks } from './import-remarks';

export const importMessages = {
  unreadable_file: {
    en: 'This is not a CSV or xlsx file with a header row. Save it as one and try again',
    es: 'No es un archivo CSV o xlsx con una fila de encabezados. Guárdalo así y vuelve a intentarlo',
  },
  empty_file: { en: 'The file is empty', es: 'El archivo está vacío' },
  broken_quotes: {
    en: 'A quotation mark that opens after row {row} is never closed',
    es: 'Unas comillas que se abren después de la fila {row} no se cierran',
  },
  too_many_rows: {
    en: 'The file has more than 100,000 rows. Split it and import each part',
    es: 'El archivo tiene más de 100 000 filas. Divídelo e importa cada parte',
  },
  workbook_too_large: {
    en: 'Unpacked, the workbook is larger than 20 MB. Save its table as CSV, or split it',
    es: 'Descomprimido, el libro supera los 20 MB. Guarda su tabla como CSV o divídelo',
  },
  several_sheets: {
    en: 'Several sheets hold a table: {names}. Choose a sheet, and import each in turn',
    es: 'Varias hojas contienen una tabla: {names}. Elige una hoja e impórtalas de una en una',
  },
  no_such_sheet: {
    en: 'The file has no sheet named “{name}”',
    es: 'El archivo no tiene ninguna hoja llamada «{name}»',
  },
  column_missing: {
    en: 'No column is read as “{field}”. Choose one, or rename its header',
    es: 'Ninguna columna se lee como «{field}». Elige una o cambia su encabezado',
  },
  column_twice: {
    en: '{columns} could each be “{field}”. Keep one of them',
    es: '{columns} podrían ser «{field}». Deja solo una',
  },
  extra_cells: {
    en: 'This row has more cells than the header. A value with the separator in it needs quotation marks',
    es: 'Esta fila tiene más celdas que el encabezado. Un valor que contiene el separador necesita comillas',
  },
  swallowed_rows: {
    en: 'A quotation mark in this row joins the rows below to it. Remove the mark, and the next one',
    es: 'Unas comillas de esta fila le unen las filas siguientes. Quítalas, y también las próximas',
  },
  cell_error: {
    en: 'The spreadsheet shows the error {text} here',
    es: 'La hoja de cálculo muestra aquí el error {text}',
  },
  ambiguous_date: {
    en: '“{text}” could be day first or month first. Choose the order, or write YYYY-MM-DD',
    es: '«{text}» puede llevar primero el día o el mes. Elige el orden o escribe AAAA-MM-DD',
  },
  ambiguous_century: {
    en: '“{text}” could be in either century. Write the year in full',
    es: '«{text}» puede ser de dos siglos distintos. Escribe el año completo',
  },
  unreadable_value: { en: '“{text}” cannot be read', es: 'No se puede leer «{text}»' },
  shortened_number: {
    en: 'A spreadsheet shortened this number to {text}, so its digits are lost. Export it again with the column as text',
    es: 'Una hoja de cálculo acortó este número a {text} y sus dígitos se perdieron. Vuelve a exportarlo con la columna como texto',
  },
  already_there: { en: '{name} is already in the shop', es: '{name} ya está en la tienda' },
  repeated_person: {
    en: 'Row {row} has the same name and phone',
    es: 'La fila {row} tiene el mismo nombre y teléfono',
  },
  repeated_row: {
    en: 'Row {row} is the same',
    es: 'La fila {row} es igual',
  },
  repeated_sku: {
    en: 'Row {row} has the same SKU, and differs in {columns}. Give one of them another SKU',
    es: 'La fila {row} tiene el mismo SKU y difiere en {columns}. Da otro SKU a una de las dos',
  },
  repeated_barcode: {
    en: 'Row {row} has the same barcode, and differs in {columns}',
    es: 'La fila {row} tiene el mismo código de barras y difiere en {columns}',
  },
  repeated_name: {
    en: 'Row {row} has the same name, and differs in {columns}. If a column tells the two apart, read it as “Variant”',
    es: 'La fila {row} tiene el mismo nombre y difiere en {columns}. Si una columna las distingue, léela como «Variante»',
  },
  several_items: {
    en: 'Several items are called {name}. Give the row a SKU',
    es: 'Hay varios artículos llamados {name}. Indica el SKU en la fila',
  },
  several_customers: {
    en: 'Several customers called {name} share this phone. Give the row a date of birth',
    es: 'Varios clientes llamados {name} comparten este teléfono. Indica la fecha de nacimiento en la fila',
  },
  no_item_to_update: {
    en: 'No item matches this row, and a new one needs a name and a price',
    es: 'Ningún artículo coincide con esta fila, y uno nuevo necesita nombre y precio',
  },
  file_in_other_currency: {
    en: 'The file’s prices are marked {sign}, and the shop’s currency is {currency}. Convert them, or choose to take them as they are',
    es: 'Los precios del archivo están en {sign} y la moneda de la tienda es {currency}. Conviértelos o elige tomarlos tal cual',
  },
  no_header: {
    en: 'The file seems to have no header row. Choose the column that is “{field}”, or add a header',
    es: 'Parece que el archivo no tiene encabezados. Elige la columna de «{field}» o añade un encabezado',
  },
  file_too_heavy: {
    en: 'The file holds too much to be read at once. Split it and import each part',
    es: 'El archivo contiene demasiado para leerlo de una vez. Divídelo e importa cada parte',
  },
  import_under_way: {
    en: 'Other files are being imported. Try again when they are done',
    es: 'Se están importando otros archivos. Vuelve a intentarlo cuando terminen',
  },
  import_interrupted: {
    en: 'The shop kept changing, so only part of the file is in. Import it again: nothing is added twice',
    es: 'La tienda no dejó de cambiar y solo entró parte del archivo. Vuelve a importarlo: nada se añade dos veces',
  },
  other_currency: {
    en: '“{text}” is not in the shop’s currency, {currency}',
    es: '«{text}» no está en la moneda de la tienda, {currency}',
  },
  barcode_of_another: {
    en: 'This barcode already belongs to {name}',
    es: 'Este código de barras ya pertenece a {name}',
  },
  ambiguous_power: {
    en: '“{text}” could be 0.25 or 25.00. Write its decimals',
    es: '«{text}» puede ser 0,25 o 25,00. Escribe sus decimales',
  },
  unknown_rate: {
    en: 'The shop has no tax rate “{text}”, so the item has the standard one',
    es: 'La tienda no tiene el tipo de impuesto «{text}», así que el artículo lleva el general',
  },
  no_date: { en: 'No date', es: 'Sin fecha' },
  picture_row: {
    en: 'This row only adds a picture to the item above',
    es: 'Esta fila solo añade una imagen al artículo anterior',
  },
  total_row: { en: 'This row is a total', es: 'Esta fila es un total' },
  ...importRemarks,
};
