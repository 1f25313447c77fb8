import type { Catalogue } from '../en';

export const results: Catalogue['results'] = {
  profiles: 'Perfis',
  orderList: 'Lista de encomenda',
  print: 'Imprimir',
  export: 'Exportar',
  addPieces: 'Adicionar peças',
  startCutting: 'Cortar',
  continueCutting: 'Continuar',
  reviewCutting: 'Modo serra',
  changes_one: '{{count}} troca',
  changes_other: '{{count}} trocas',

  menu: {
    pieces: 'Peças',
    setup: 'Dados do trabalho',
    material: 'Stock e preço',
    algorithm: 'Outro algoritmo',
    undo: 'Anular a última alteração',
  },

  noPlan: {
    title: 'Ainda sem plano',
    message_one: '{{count}} peça de {{material}} está pronta a calcular.',
    message_other: '{{count}} peças de {{material}} estão prontas a calcular.',
    calculate: 'Calcular',
  },

  summary: {
    barsOf_one: 'barra de {{length}}',
    barsOf_other: 'barras de {{length}}',
    barsTotalling_one: 'barra, {{length}}',
    barsTotalling_other: 'barras, {{length}}',
    efficiency: 'aproveitamento',
    openBreakdown: 'Mostra para onde vai o material',
    addWeight: 'Indicar o peso do perfil',
    addPrice: 'Indicar o preço para ver o custo',
  },

  proof: {
    BARS: 'Mínimo comprovado',
    LENGTH: 'Mínimo de material comprovado',
    forRemainder: '{{proof}} para as peças restantes',
    bestFound: 'Melhor encontrado',
    excess: 'até {{amount}} acima do mínimo',
    allCut: 'Todas as barras estão cortadas',
    saved_one: 'menos {{count}} barra do que o Guloso',
    saved_other: 'menos {{count}} barras do que o Guloso',
    extra_one: 'mais {{count}} barra do que o Guloso',
    extra_other: 'mais {{count}} barras do que o Guloso',
    spent_one: 'mais {{count}} barra do que o Guloso, para ter menos trocas',
    spent_other: 'mais {{count}} barras do que o Guloso, para ter menos trocas',
  },

  breakdown: {
    title: 'Para onde vai o material',
    piecesMm: 'Peças',
    rejectedMm: 'Cortes rejeitados',
    kerfMm: 'Espessura de corte',
    trimMm: 'Desponte',
    keepMm: 'Sobras a guardar',
    scrapMm: 'Sucata',
    note: 'O desperdício é tudo o que não são peças, incluindo as sobras que guardar.',
  },

  fetch: {
    title: 'Barras a ir buscar',
    remainingTitle: 'Barras que falta ir buscar',
    newBars_one: 'Barra nova',
    newBars_other: 'Barras novas',
    fromRack: 'Da estante',
  },

  stale: {
    title: 'Este plano está desatualizado',
    short: 'Desatualizado',
    reasons: {
      PIECE_CHANGED: 'Uma peça foi alterada.',
      PIECE_DELETED: 'Uma peça foi eliminada.',
      PIECE_LOCKED: 'Uma peça foi bloqueada.',
      QUANTITY_REDUCED: 'Uma quantidade foi reduzida.',
      SAW_CHANGED: 'As definições da serra mudaram.',
      STOCK_CHANGED: 'O stock mudou.',
      REMNANT_UNAVAILABLE: 'Uma sobra da estante já não está disponível.',
    },
  },

  nearMiss: {
    title_one: 'Com barras de {{length}}, basta {{count}} barra',
    title_other: 'Com barras de {{length}}, bastam {{count}} barras',
    message: 'As barras vêm muitas vezes um pouco mais compridas. Meça primeiro as suas.',
    action: 'Recalcular com {{length}}',
  },

  improvement: {
    action: 'Continuar a procurar',
    improved: 'Foi encontrado um plano melhor',
    proved: 'Este plano é agora um mínimo comprovado',
    unchanged: 'Ainda não foi encontrado um plano melhor',
  },

  unplanned: {
    title: 'Fora do plano',
    AVAILABLE_one: '{{count}} peça disponível',
    AVAILABLE_other: '{{count}} peças disponíveis',
    LOCKED_one: '{{count}} peça bloqueada',
    LOCKED_other: '{{count}} peças bloqueadas',
    TOO_LONG_one: '{{count}} peça demasiado comprida',
    TOO_LONG_other: '{{count}} peças demasiado compridas',
    STOCK_EXHAUSTED_one: 'Sem stock para {{count}} peça',
    STOCK_EXHAUSTED_other: 'Sem stock para {{count}} peças',
    addToPlan: 'Juntar ao plano',
    addStock: 'Juntar stock',
  },

  search: {
    open: 'Procurar no plano',
    close: 'Fechar a procura',
    query: 'Marca ou comprimento',
    from: 'De',
    to: 'Até',
    fromLabel: 'Do programa',
    toLabel: 'Até ao programa',
    matches: '{{shown}} de {{total}}',
    noMatch: 'Nenhum programa corresponde',
    noMatchAdvice_one:
      'Este plano tem {{count}} programa. Verifique o número, a marca ou o comprimento.',
    noMatchAdvice_other:
      'Este plano tem {{count}} programas. Verifique os números, a marca ou o comprimento.',
    showAll: 'Mostrar todos os programas',
  },

  program: {
    offcuts: {
      NONE: 'Sem sobra',
      SCRAP: 'Sobra {{length}}',
      SCRAPPED: 'Sucata {{length}}',
      KEEP: 'Guardar {{length}}',
      KEPT: 'Guardada {{length}}',
    },
    newBar: 'Barra de {{length}}',
    remnant: '{{length}} da estante',
    barsCut_one: '{{completed}} de {{count}} barra cortada',
    barsCut_other: '{{completed}} de {{count}} barras cortadas',
    nextCut: 'A seguir: corte {{number}} de {{total}}',
    cuts_one: 'Corte {{first}}',
    cuts_other: 'Cortes {{first}} a {{last}}',
    completed: 'já cortado',
    rejections: {
      SPOILED: 'Estragada',
      PIECE_CHANGED: 'Peça alterada',
    },
    openDrawing: 'Abre o desenho',
  },

  edit: {
    move: 'Mover uma peça',
    deleteBar: 'Eliminar uma barra',
    deleteProgram: 'Eliminar o programa',
    released_one: '{{count}} peça fica disponível',
    released_other: '{{count}} peças ficam disponíveis',
    cutStays: 'O que já foi cortado fica no plano.',
    barDeleted: 'Uma barra do programa {{number}} eliminada',
    programDeleted: 'Programa {{number}} eliminado',
    moveSource: 'De uma barra do programa {{number}}',
    moveTargets: 'Barras onde cabe',
    offcutChange: 'Sobra {{before}} → {{after}}',
    noTarget: 'Não cabe em mais nenhuma barra',
    noTargetAdvice: 'Escolha uma peça mais curta ou liberte espaço noutra barra.',
    showMore: 'Mostrar mais',
    moved: 'Peça {{name}} movida',
  },

  addition: {
    mode: 'Para onde vão',
    modes: {
      FILL_OFFCUTS: 'Usar sobras',
      NEW_BARS: 'Barras novas',
    },
    modeHints: {
      FILL_OFFCUTS: 'Primeiro as sobras, depois barras novas para o resto.',
      NEW_BARS: 'As barras já planeadas ficam como estão.',
    },
    pool: 'Peças a adicionar',
    emptyPool: 'Não há peças à espera. Escreva uma nova acima.',
    selectAll: 'Selecionar tudo',
    selectNone: 'Limpar seleção',
    typed: '{{name}} está na lista de peças',
    submit_one: 'Juntar {{count}} peça ao plano',
    submit_other: 'Juntar {{count}} peças ao plano',
    resultTitle: 'Para onde foram',
    added_one: '{{count}} peça adicionada',
    added_other: '{{count}} peças adicionadas',
    noNewBar: 'Não é precisa nenhuma barra nova.',
    newBars_one: 'É precisa {{count}} barra nova.',
    newBars_other: 'São precisas {{count}} barras novas.',
    destinations: {
      OFFCUT: 'Na sobra',
      REMNANT: 'Da estante',
      NEW_BAR: 'Barra nova',
    },
  },
};
