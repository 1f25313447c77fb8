import type { Catalogue } from '../en';

export const settings: Catalogue['settings'] = {
  title: 'Definições',
  language: 'Idioma',
  units: 'Unidades',
  unitSystems: {
    MILLIMETRES: 'Milímetros',
    INCHES: 'Polegadas',
    FEET_AND_INCHES: 'Pés e polegadas',
  },
  unitsHint: 'Mudar de unidade nunca altera um comprimento. ≈ indica um valor arredondado a 1/16".',
  projection: 'Projeção dos desenhos',
  projections: {
    EU: 'Europeia',
    US: 'Americana',
  },
  projectionHints: {
    EU: '1.º diedro: a planta fica abaixo do alçado',
    US: '3.º diedro: a planta fica acima do alçado',
  },
  newProjects: 'Predefinições de novos projetos',
  barLength: 'Comprimento da barra',
  currency: 'Símbolo da moeda',
  kerfTooWide: 'Indique menos do que o comprimento da barra',
  barTooShort: 'Indique mais do que a espessura de corte',
  data: 'Os seus dados',
  backUp: 'Fazer cópia de segurança',
  backUpHint: 'Projetos, estante e definições num só ficheiro',
  openFile: 'Abrir um ficheiro Kerfbar',
  openFileHint: 'Repor uma cópia ou abrir um projeto de outro telemóvel',
  privacy: 'Tudo fica neste telemóvel. Sem conta, sem anúncios, sem limites.',
};
