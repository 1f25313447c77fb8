import type { Catalogue } from '../en';

export const inventory: Catalogue['inventory'] = {
  title: 'Râtelier de chutes',
  emptyTitle: 'Aucune chute pour l’instant',
  emptyMessage:
    'Ajoutez vos chutes, ou gardez-les à la scie. Les calculs les utilisent avant les barres neuves.',
  addOffcut: 'Ajouter une chute',
  editOffcut: 'Modifier la chute',
  deleteOffcut: 'Supprimer la chute de {{length}}',
  deleted: 'Chute de {{length}} supprimée',
  added_one: '{{count}} chute ajoutée',
  added_other: '{{count}} chutes ajoutées',
  changed: 'Chute modifiée',
  free: 'Libre',
  reservedBy: 'Réservée pour {{name}}',
  reservedHint: 'Un plan la réserve et sera obsolète si elle change.',
  searchLabel: 'Chercher un profilé',
  noMatch: 'Aucune chute ne correspond',
};
