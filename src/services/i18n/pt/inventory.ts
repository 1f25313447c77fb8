import type { Catalogue } from '../en';

export const inventory: Catalogue['inventory'] = {
  title: 'Estante de sobras',
  emptyTitle: 'Ainda sem sobras',
  emptyMessage:
    'Adicione as sobras que tem ou guarde-as ao cortar. Os cálculos usam-nas antes das barras novas.',
  addOffcut: 'Adicionar sobra',
  editOffcut: 'Editar sobra',
  deleteOffcut: 'Eliminar a sobra de {{length}}',
  deleted: 'Sobra de {{length}} eliminada',
  added_one: '{{count}} sobra adicionada',
  added_other: '{{count}} sobras adicionadas',
  changed: 'Sobra alterada',
  free: 'Livre',
  reservedBy: 'Reservada para {{name}}',
  reservedHint: 'Está reservada para um plano, que fica desatualizado se a alterar.',
  searchLabel: 'Perfil ou qualidade',
  noMatch: 'Nenhuma sobra encontrada',
};
