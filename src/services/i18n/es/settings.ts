import type { Catalogue } from '../en';

export const settings: Catalogue['settings'] = {
  title: 'Ajustes',
  language: 'Idioma',
  units: 'Unidades',
  unitSystems: {
    MILLIMETRES: 'Milímetros',
    INCHES: 'Pulgadas',
    FEET_AND_INCHES: 'Pies y pulgadas',
  },
  unitsHint: 'Cambiar de unidad nunca altera una longitud. ≈ indica un valor redondeado a 1/16".',
  projection: 'Proyección de los planos',
  projections: {
    EU: 'Europea',
    US: 'Americana',
  },
  projectionHints: {
    EU: 'Primer diedro: la planta va debajo del alzado',
    US: 'Tercer diedro: la planta va encima del alzado',
  },
  newProjects: 'Valores para proyectos nuevos',
  barLength: 'Longitud de barra',
  currency: 'Símbolo de moneda',
  kerfTooWide: 'Indique menos que la longitud de barra',
  barTooShort: 'Indique más que el ancho de corte',
  data: 'Sus datos',
  backUp: 'Hacer copia de seguridad',
  backUpHint: 'Proyectos, estantería y ajustes en un solo archivo',
  openFile: 'Abrir un archivo Kerfbar',
  openFileHint: 'Restaurar una copia o abrir un proyecto de otro teléfono',
  privacy: 'Todo se queda en este teléfono. Sin cuenta, sin anuncios, sin límites.',
};
