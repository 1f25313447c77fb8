import type { Catalogue } from '../en';

export const pieces: Catalogue['pieces'] = {
  title: 'Peças',
  paste: 'Colar uma lista',
  import: 'Importar ficheiros',
  calculate: 'Calcular',
  undoLastChange: 'Anular a última alteração',
  kerfSummary: 'corte {{kerf}}',
  empty: {
    title: 'Ainda sem peças',
    message: 'Escreva a primeira em baixo, cole uma lista ou importe ficheiros.',
  },
  search: {
    label: 'Marca, comprimento ou perfil',
    emptyTitle: 'Nenhuma peça encontrada',
    emptyMessage: 'Tente parte de uma marca, um comprimento ou um perfil.',
  },
  rowLimit: {
    title: 'A lista está cheia',
    message: 'Um projeto admite {{maximum}} linhas. Elimine algumas ou comece outro projeto.',
  },

  entry: {
    add: 'Adicionar peça',
    material: 'Perfil e qualidade',
    carriesOver: 'Para esta linha e as seguintes',
    notAdded: 'A linha que estava a escrever não foi adicionada e fica de fora',
  },
  angles: {
    title: 'Ângulos de corte',
    square: 'Cortes retos',
    hint: '0° é corte reto. O comprimento mede-se de ponta a ponta.',
    webStartDeg: 'Alma, início',
    webEndDeg: 'Alma, fim',
    flangeStartDeg: 'Banzo, início',
    flangeEndDeg: 'Banzo, fim',
    flange: 'banzo {{angles}}',
  },

  row: {
    tooLong: 'Não cabe na barra de {{length}}',
    machining: 'Com maquinação',
    planned_one: '{{count}}\u00A0planeada',
    planned_other: '{{count}}\u00A0planeadas',
    available_one: '{{count}}\u00A0disponível',
    available_other: '{{count}}\u00A0disponíveis',
    cut_one: '{{count}}\u00A0cortada',
    cut_other: '{{count}}\u00A0cortadas',
    lock: 'Bloquear {{mark}}',
    unlock: 'Desbloquear {{mark}}',
  },

  edit: {
    title: 'Editar peça',
    lockHint: 'Fica na lista, fora do cálculo',
    drawing: 'Desenho',
    alreadyCut_one: '{{count}} peça já está cortada',
    alreadyCut_other: '{{count}} peças já estão cortadas',
    cutAgain:
      'Com esta alteração, o que está cortado conta como desperdício e volta a ser planeado.',
    surplus_one: 'Já está cortada {{count}} peça a mais',
    surplus_other: 'Já estão cortadas {{count}} peças a mais',
    unsaved: 'Guardar as alterações?',
    discard: 'Descartar',
  },

  selection: {
    start: 'Selecionar linhas',
    count_one: '{{count}} selecionada',
    count_other: '{{count}} selecionadas',
    all: 'Selecionar tudo',
    none: 'Limpar seleção',
    lock: 'Bloquear',
    unlock: 'Desbloquear',
  },
  changeMaterial: {
    title: 'Mudar o perfil ou a qualidade',
    sameSteel: 'O mesmo aço, com outro nome',
    sameSteelHint: 'Mantém o que está cortado, as barras e o preço',
    renamed: 'Nome alterado para {{material}}',
    mixed: 'Manter',
  },

  rows_one: '{{count}} linha',
  rows_other: '{{count}} linhas',
  deletedMark: 'Peça {{mark}} eliminada',
  deleted_one: '{{count}} linha eliminada',
  deleted_other: '{{count}} linhas eliminadas',
  changed_one: '{{count}} linha alterada',
  changed_other: '{{count}} linhas alteradas',
};
