export const inventory = {
  title: 'Offcut rack',
  emptyTitle: 'No offcuts yet',
  emptyMessage:
    'Add the offcuts you have, or keep them at the saw. Calculations use them before new bars.',
  addOffcut: 'Add offcut',
  editOffcut: 'Edit offcut',
  deleteOffcut: 'Delete the {{length}} offcut',
  deleted: 'Deleted the {{length}} offcut',
  added_one: 'Added {{count}} offcut',
  added_other: 'Added {{count}} offcuts',
  changed: 'Offcut changed',
  free: 'Free',
  reservedBy: 'Reserved for {{name}}',
  reservedHint: 'A plan reserves it, and will be out of date if it changes.',
  searchLabel: 'Find a profile or grade',
  noMatch: 'No matching offcuts',
};
