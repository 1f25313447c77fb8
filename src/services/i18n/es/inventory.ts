import type { Catalogue } from '../en';

export const inventory: Catalogue['inventory'] = {
  title: 'Estantería de retales',
  emptyTitle: 'Aún no hay retales',
  emptyMessage:
    'Añada los retales que tenga, o guárdelos en la sierra. Los cálculos los usan antes que las barras nuevas.',
  addOffcut: 'Añadir retal',
  editOffcut: 'Editar retal',
  deleteOffcut: 'Eliminar el retal de {{length}}',
  deleted: 'Retal de {{length}} eliminado',
  added_one: '{{count}} retal añadido',
  added_other: '{{count}} retales añadidos',
  changed: 'Retal modificado',
  free: 'Libre',
  reservedBy: 'Reservado para {{name}}',
  reservedHint: 'Un plan lo tiene reservado y quedará desactualizado si cambia.',
  searchLabel: 'Buscar perfil o calidad',
  noMatch: 'Ningún retal coincide',
};
