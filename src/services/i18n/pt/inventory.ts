import type { Catalogue } from '../en';

export const inventory: Catalogue['inventory'] = {
  title: 'Estante de sobras',
  emptyTitle: 'Ainda sem sobras',
  emptyMessage:
    'Adicione as sobras que tem, ou guarde-as na serra. Os cálculos usam-nas antes de barras novas.',
  addOffcut: 'Adicionar sobra',
  editOffcut: 'Editar sobra',
  deleteOffcut: 'Eliminar a sobra de {{length}}',
  deleted: 'Sobra de {{length}} eliminada',
  added_one: '{{count}} sobra adicionada',
  added_other: '{{count}} sobras adicionadas',
  changed: 'Sobra alterada',
  free: 'Livre',
  reservedBy: 'Reservada para {{name}}',
  reservedHint: 'Um plano reservou-a e fica desatualizado se a alterar.',
  searchLabel: 'Procurar perfil ou qualidade',
  noMatch: 'Nenhuma sobra corresponde',
};
