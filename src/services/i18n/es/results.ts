import type { Catalogue } from '../en';

export const results: Catalogue['results'] = {
  profiles: 'Perfiles',
  orderList: 'Lista de pedido',
  print: 'Imprimir',
  export: 'Exportar',
  addPieces: 'Añadir piezas',
  startCutting: 'Cortar',
  continueCutting: 'Continuar',
  reviewCutting: 'Modo sierra',
  changes_one: '{{count}} cambio',
  changes_other: '{{count}} cambios',

  menu: {
    pieces: 'Piezas',
    setup: 'Datos del trabajo',
    material: 'Existencias y precio',
    algorithm: 'Otro algoritmo',
    undo: 'Deshacer el último cambio',
  },

  noPlan: {
    title: 'Aún no hay plan',
    message_one: '{{count}} pieza de {{material}} está lista para calcular.',
    message_other: '{{count}} piezas de {{material}} están listas para calcular.',
    calculate: 'Calcular',
  },

  summary: {
    barsOf_one: 'barra de {{length}}',
    barsOf_other: 'barras de {{length}}',
    barsTotalling_one: 'barra, {{length}}',
    barsTotalling_other: 'barras, {{length}}',
    efficiency: 'aprovechamiento',
    openBreakdown: 'Muestra adónde va el material',
    addWeight: 'Indicar el peso del perfil',
    addPrice: 'Indicar el precio para ver el coste',
  },

  proof: {
    BARS: 'Mínimo demostrado',
    LENGTH: 'Mínimo de material demostrado',
    forRemainder: '{{proof}} para las piezas restantes',
    bestFound: 'Mejor encontrado',
    excess: 'hasta {{amount}} sobre el mínimo',
    allCut: 'Todas las barras están cortadas',
    saved_one: '{{count}} barra menos que Voraz',
    saved_other: '{{count}} barras menos que Voraz',
    extra_one: '{{count}} barra más que Voraz',
    extra_other: '{{count}} barras más que Voraz',
    spent_one: '{{count}} barra más que Voraz, para tener menos cambios',
    spent_other: '{{count}} barras más que Voraz, para tener menos cambios',
  },

  breakdown: {
    title: 'Adónde va el material',
    piecesMm: 'Piezas',
    rejectedMm: 'Cortes rechazados',
    kerfMm: 'Ancho de corte',
    trimMm: 'Despunte',
    keepMm: 'Retales para guardar',
    scrapMm: 'Chatarra',
    note: 'La merma es todo lo que no son piezas, incluidos los retales que guarde.',
  },

  fetch: {
    title: 'Barras que traer',
    remainingTitle: 'Barras que falta traer',
    newBars_one: 'Barra nueva',
    newBars_other: 'Barras nuevas',
    fromRack: 'De la estantería',
  },

  stale: {
    title: 'Este plan está desactualizado',
    short: 'Desactualizado',
    reasons: {
      PIECE_CHANGED: 'Una pieza ha cambiado.',
      PIECE_DELETED: 'Se ha eliminado una pieza.',
      PIECE_LOCKED: 'Se ha bloqueado una pieza.',
      QUANTITY_REDUCED: 'Se ha reducido una cantidad.',
      SAW_CHANGED: 'Los ajustes de la sierra han cambiado.',
      STOCK_CHANGED: 'Las existencias han cambiado.',
      REMNANT_UNAVAILABLE: 'Un retal de la estantería ya no está disponible.',
    },
  },

  nearMiss: {
    title_one: 'Con barras de {{length}} basta {{count}} barra',
    title_other: 'Con barras de {{length}} bastan {{count}} barras',
    message: 'Las barras suelen llegar algo más largas. Mida antes las suyas.',
    action: 'Recalcular con {{length}}',
  },

  improvement: {
    action: 'Seguir buscando',
    improved: 'Se ha encontrado un plan mejor',
    proved: 'Este plan es ya un mínimo demostrado',
    unchanged: 'Aún no se ha encontrado un plan mejor',
  },

  unplanned: {
    title: 'Fuera del plan',
    AVAILABLE_one: '{{count}} pieza disponible',
    AVAILABLE_other: '{{count}} piezas disponibles',
    LOCKED_one: '{{count}} pieza bloqueada',
    LOCKED_other: '{{count}} piezas bloqueadas',
    TOO_LONG_one: '{{count}} pieza demasiado larga',
    TOO_LONG_other: '{{count}} piezas demasiado largas',
    STOCK_EXHAUSTED_one: 'Sin existencias para {{count}} pieza',
    STOCK_EXHAUSTED_other: 'Sin existencias para {{count}} piezas',
    addToPlan: 'Añadir al plan',
    addStock: 'Añadir existencias',
  },

  search: {
    open: 'Buscar en el plan',
    close: 'Cerrar la búsqueda',
    query: 'Marca o longitud',
    from: 'De',
    to: 'A',
    fromLabel: 'Desde el programa',
    toLabel: 'Hasta el programa',
    matches: '{{shown}} de {{total}}',
    noMatch: 'Ningún programa coincide',
    noMatchAdvice_one:
      'Este plan tiene {{count}} programa. Revise el número, la marca o la longitud.',
    noMatchAdvice_other:
      'Este plan tiene {{count}} programas. Revise los números, la marca o la longitud.',
    showAll: 'Mostrar todos los programas',
  },

  program: {
    offcuts: {
      NONE: 'Sin retal',
      SCRAP: 'Retal {{length}}',
      SCRAPPED: 'Chatarra {{length}}',
      KEEP: 'Guardar {{length}}',
      KEPT: 'Guardado {{length}}',
    },
    newBar: 'Barra de {{length}}',
    remnant: '{{length}} de la estantería',
    barsCut_one: '{{completed}} de {{count}} barra cortada',
    barsCut_other: '{{completed}} de {{count}} barras cortadas',
    nextCut: 'Siguiente: corte {{number}} de {{total}}',
    cuts_one: 'Corte {{first}}',
    cuts_other: 'Cortes {{first}} a {{last}}',
    completed: 'ya cortado',
    rejections: {
      SPOILED: 'Defectuosa',
      PIECE_CHANGED: 'Pieza modificada',
    },
    openDrawing: 'Abre el plano',
  },

  edit: {
    move: 'Mover una pieza',
    deleteBar: 'Eliminar una barra',
    deleteProgram: 'Eliminar el programa',
    released_one: '{{count}} pieza queda disponible',
    released_other: '{{count}} piezas quedan disponibles',
    cutStays: 'Lo ya cortado se queda en el plan.',
    barDeleted: 'Una barra del programa {{number}} eliminada',
    programDeleted: 'Programa {{number}} eliminado',
    moveSource: 'De una barra del programa {{number}}',
    moveTargets: 'Barras donde cabe',
    offcutChange: 'Retal {{before}} → {{after}}',
    noTarget: 'No cabe en ninguna otra barra',
    noTargetAdvice: 'Elija una pieza más corta o haga sitio en otra barra.',
    showMore: 'Mostrar más',
    moved: 'Pieza {{name}} movida',
  },

  addition: {
    mode: 'Adónde van',
    modes: {
      FILL_OFFCUTS: 'Usar retales',
      NEW_BARS: 'Barras nuevas',
    },
    modeHints: {
      FILL_OFFCUTS: 'Primero los retales y después barras nuevas para el resto.',
      NEW_BARS: 'Las barras ya planificadas quedan como están.',
    },
    pool: 'Piezas que añadir',
    emptyPool: 'No hay piezas pendientes. Escriba una nueva arriba.',
    selectAll: 'Seleccionar todo',
    selectNone: 'Quitar selección',
    typed: '{{name}} está en la lista de piezas',
    submit_one: 'Añadir {{count}} pieza al plan',
    submit_other: 'Añadir {{count}} piezas al plan',
    resultTitle: 'Adónde han ido',
    added_one: '{{count}} pieza añadida',
    added_other: '{{count}} piezas añadidas',
    noNewBar: 'No hace falta ninguna barra nueva.',
    newBars_one: 'Hace falta {{count}} barra nueva.',
    newBars_other: 'Hacen falta {{count}} barras nuevas.',
    destinations: {
      OFFCUT: 'En el retal',
      REMNANT: 'De la estantería',
      NEW_BAR: 'Barra nueva',
    },
  },
};
