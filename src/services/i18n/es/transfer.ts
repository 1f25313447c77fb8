import type { Catalogue } from '../en';

export const transfer: Catalogue['transfer'] = {
  projects_one: '{{count}} proyecto',
  projects_other: '{{count}} proyectos',
  backupAdvice: 'Kerfbar no guarda copias en la nube. Conserve este archivo fuera del teléfono.',
  leftOut_one: '{{count}} proyecto ilegible queda fuera',
  leftOut_other: '{{count}} proyectos ilegibles quedan fuera',
  tooLarge: 'No cabe en un solo archivo',
  tooLargeAdvice: 'Comparta los proyectos más grandes uno a uno, elimínelos y repita la copia.',
  chooseTitle: 'Elija un archivo .kerfbar',
  chooseMessage: 'Verá lo que contiene antes de que cambie nada en este teléfono.',
  chooseFile: 'Elegir archivo',
  errorTitle: 'No se puede abrir este archivo',
  errors: {
    NOT_KERFBAR:
      'No es un archivo Kerfbar. Para una lista de piezas, use «Importar» en la pantalla de inicio.',
    TOO_LARGE: 'Ocupa más de {{limit}}\u00A0MB.',
    DAMAGED: 'Está dañado o incompleto. Pida que se lo envíen de nuevo.',
    NEWER_VERSION:
      'Procede de una versión más reciente de Kerfbar. Actualice la aplicación y vuelva a abrirlo.',
    READ_FAILED: 'El teléfono no ha podido leerlo. Guárdelo en el teléfono y elíjalo aquí.',
  },
  statuses: {
    NEW: 'Nuevo',
    IDENTICAL: 'Ya está',
    DIFFERENT: 'Distinto',
  },
  resolutions: {
    KEEP_BOTH: 'Mantener ambos',
    REPLACE: 'Sustituir por el del archivo',
    SKIP: 'Mantener solo el del teléfono',
  },
  losesProgress: 'Hay piezas ya cortadas en este teléfono que figurarían sin cortar',
  copyName: '{{name}} (copia)',
  addRemnants_one: 'Añadir {{count}} retal a la estantería',
  addRemnants_other: 'Añadir {{count}} retales a la estantería',
  replaceSettings: 'Usar los ajustes del archivo',
  replaceSettingsHint: 'Idioma, unidades, valores iniciales y barras memorizadas',
  confirm: 'Añadir al teléfono',
  opened: 'Archivo añadido al teléfono',
};
