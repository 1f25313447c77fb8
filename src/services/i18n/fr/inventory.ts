import type { Catalogue } from '../en';

export const inventory: Catalogue['inventory'] = {
  title: 'Râtelier à chutes',
  emptyTitle: 'Aucune chute pour l’instant',
  emptyMessage:
    'Ajoutez vos chutes ou gardez-les au fil du débit. Les calculs les utilisent avant les barres neuves.',
  addOffcut: 'Ajouter une chute',
  editOffcut: 'Modifier la chute',
  deleteOffcut: 'Supprimer la chute de {{length}}',
  deleted: 'Chute de {{length}} supprimée',
  added_one: '{{count}} chute ajoutée',
  added_other: '{{count}} chutes ajoutées',
  changed: 'Chute modifiée',
  free: 'Libre',
  reservedBy: 'Réservée pour {{name}}',
  reservedHint: 'Elle est réservée pour un plan, qui sera périmé si vous la modifiez.',
  searchLabel: 'Profilé ou nuance',
  noMatch: 'Aucune chute trouvée',
};
