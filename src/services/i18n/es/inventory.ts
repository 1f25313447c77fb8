import type { Catalogue } from '../en';

export const inventory: Catalogue['inventory'] = {
  title: 'Estantería de retales',
  emptyTitle: 'Aún no hay retales',
  emptyMessage:
    'Añada los retales que tenga o guárdelos al cortar. Los cálculos los usan antes que las barras nuevas.',
  addOffcut: 'Añadir retal',
  editOffcut: 'Editar retal',
  deleteOffcut: 'Eliminar el retal de {{length}}',
  deleted: 'Retal de {{length}} eliminado',
  added_one: '{{count}} retal añadido',
  added_other: '{{count}} retales añadidos',
  changed: 'Retal modificado',
  free: 'Libre',
  reservedBy: 'Reservado para {{name}}',
  reservedHint: 'Está reservado para un plan, que quedará desactualizado si lo modifica.',
  searchLabel: 'Perfil o calidad',
  noMatch: 'Ningún retal coincide',
};
