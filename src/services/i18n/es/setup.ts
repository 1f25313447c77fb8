import type { Catalogue } from '../en';

export const setup: Catalogue['setup'] = {
  title: 'Datos del proyecto',
  step: 'Paso {{number}} de 3',
  next: 'Siguiente',
  projectName: 'Nombre del proyecto',
  example: 'p. ej. {{example}}',

  barAndSaw: 'Barra y sierra',
  stockLength: 'Longitud de barra',
  numberedLength: 'Longitud {{number}}',
  barCount: 'Barras',
  numberedBarCount: 'Barras de la longitud {{number}}',
  barCountHint: 'Deje «Barras» en blanco si puede comprar las que hagan falta.',
  addLength: 'Añadir una longitud o limitar las barras',
  removeLength: 'Quitar la longitud {{number}}',
  rememberedStock: 'Últimas barras de {{profile}}',
  useRememberedStock: 'Usar',
  clampAndOffcuts: 'Mordaza y retales',
  clampHint: 'Queda al final de cada barra, para que la sierra la sujete.',
  minRemnant: 'Retal mínimo aprovechable',
  minRemnantHint: 'Los más cortos cuentan como chatarra.',
  usesInventory: 'Usar retales de la estantería',

  weightAndCost: 'Peso y coste (opcional)',
  weightPerMetre: 'Peso por metro',
  weightPerFoot: 'Peso por pie',
  price: 'Precio',
  weightSources: {
    TYPED: 'Peso indicado a mano, solo para este perfil',
    IMPORTED: 'Peso tomado de los archivos importados',
    TABLE: 'Peso tomado de la tabla de perfiles {{family}}',
    DIMENSIONS: 'Peso calculado con las dimensiones, para acero',
    DESIGNATION: 'Peso leído de la designación del perfil',
    NONE: 'Indique el peso para ver cuánto pesa y cuesta el proyecto',
  },

  materialTitle: 'Barras y precio',
  useJobStock: 'Usar las barras del proyecto: {{stock}}',
  followsJobStock: 'Son las barras del proyecto. Un cambio aquí vale solo para este perfil.',
  ownStock_one: 'Este perfil usa sus propias barras:',
  ownStock_other: 'Estos {{count}} perfiles usan sus propias barras:',
  ownPrice_one: 'Este perfil tiene su propio precio:',
  ownPrice_other: 'Estos {{count}} perfiles tienen su propio precio:',
  ownWeight_one: 'Este perfil tiene su propio peso:',
  ownWeight_other: 'Estos {{count}} perfiles tienen su propio peso:',
  newPiecesOnly:
    'El perfil y la calidad valen para las próximas piezas que escriba. Las de la lista conservan los suyos.',
  applyToPieces: 'Cambiar las piezas de la lista a {{material}}',
  materialMissing: 'Este perfil ya no está en el proyecto',

  errors: {
    duplicateLength: 'Ya está en la lista. Indique otra longitud',
    barTooShort: 'Indique más de los {{minimum}} que consume la sierra',
    allowanceTooLong: 'Indique menos de {{maximum}} o no quedará barra que cortar',
  },
};
