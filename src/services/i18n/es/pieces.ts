import type { Catalogue } from '../en';

export const pieces: Catalogue['pieces'] = {
  title: 'Piezas',
  paste: 'Pegar una lista',
  import: 'Importar archivos',
  calculate: 'Calcular',
  undoLastChange: 'Deshacer el último cambio',
  kerfSummary: 'corte {{kerf}}',
  empty: {
    title: 'Aún no hay piezas',
    message: 'Escriba la primera abajo, pegue una lista o importe archivos.',
  },
  search: {
    label: 'Marca, longitud o perfil',
    emptyTitle: 'Ninguna pieza coincide',
    emptyMessage: 'Pruebe con parte de una marca, una longitud o un perfil.',
  },
  rowLimit: {
    title: 'La lista está llena',
    message: 'Un proyecto admite {{maximum}} filas. Elimine algunas o empiece otro proyecto.',
  },

  entry: {
    add: 'Añadir pieza',
    material: 'Perfil y calidad',
    carriesOver: 'Para esta fila y las siguientes',
    notAdded: 'La fila que estaba escribiendo no se ha añadido y queda fuera',
  },
  angles: {
    title: 'Ángulos de corte',
    square: 'Cortes rectos',
    hint: '0° es corte recto. La longitud se mide de punta a punta.',
    webStartDeg: 'Alma, inicio',
    webEndDeg: 'Alma, final',
    flangeStartDeg: 'Ala, inicio',
    flangeEndDeg: 'Ala, final',
    flange: 'ala {{angles}}',
  },

  row: {
    tooLong: 'No cabe en la barra de {{length}}',
    machining: 'Con mecanizado',
    planned_one: '{{count}}\u00A0planificada',
    planned_other: '{{count}}\u00A0planificadas',
    available_one: '{{count}}\u00A0disponible',
    available_other: '{{count}}\u00A0disponibles',
    cut_one: '{{count}}\u00A0cortada',
    cut_other: '{{count}}\u00A0cortadas',
    lock: 'Bloquear {{mark}}',
    unlock: 'Desbloquear {{mark}}',
  },

  edit: {
    title: 'Editar pieza',
    lockHint: 'Sigue en la lista, fuera del cálculo',
    drawing: 'Plano',
    alreadyCut_one: '{{count}} pieza ya está cortada',
    alreadyCut_other: '{{count}} piezas ya están cortadas',
    cutAgain: 'Con este cambio, lo cortado cuenta como merma y se vuelve a planificar.',
    surplus_one: 'Ya hay {{count}} pieza cortada de más',
    surplus_other: 'Ya hay {{count}} piezas cortadas de más',
    unsaved: '¿Guardar los cambios?',
    discard: 'Descartar',
  },

  selection: {
    start: 'Seleccionar filas',
    count_one: '{{count}} seleccionada',
    count_other: '{{count}} seleccionadas',
    all: 'Seleccionar todo',
    none: 'Quitar selección',
    lock: 'Bloquear',
    unlock: 'Desbloquear',
  },
  changeMaterial: {
    title: 'Cambiar el perfil o la calidad',
    sameSteel: 'El mismo acero, con otro nombre',
    sameSteelHint: 'Conserva lo cortado, las barras y el precio',
    renamed: 'Nombre cambiado a {{material}}',
    mixed: 'Sin cambios',
  },

  rows_one: '{{count}} fila',
  rows_other: '{{count}} filas',
  deletedMark: 'Pieza {{mark}} eliminada',
  deleted_one: '{{count}} fila eliminada',
  deleted_other: '{{count}} filas eliminadas',
  changed_one: '{{count}} fila modificada',
  changed_other: '{{count}} filas modificadas',
};
