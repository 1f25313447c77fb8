import type { Catalogue } from '../en';

export const home: Catalogue['home'] = {
  tagline: 'Toutes vos pièces, avec moins de barres',
  emptyMessage: 'Lancez un calcul ou ouvrez l’exemple',
  newCalculation: 'Nouveau calcul',
  openExample: 'Voir l’exemple',
  importFiles: 'Importer',
  exampleName: 'Mezzanine d’atelier',
  recentProjects: 'Projets récents',
  recentCount: '{{listed}} sur {{maximum}}',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  draft: 'Brouillon',
  allCut: 'Tout est débité',
  atTheSaw: 'À la scie',
  shareProject: 'Partager le projet',
  shareProjectHint: 'S’ouvre dans Kerfbar sur un autre téléphone, avec plans et avancement',
  deleteProject: 'Supprimer le projet',
  projectDeleted: '«\u00A0{{name}}\u00A0» supprimé',
  archive: {
    title: 'Archives',
    projects_one: '{{count}} projet plus ancien',
    projects_other: '{{count}} projets plus anciens',
    emptyTitle: 'Les archives sont vides',
    explanation:
      'L’accueil affiche vos {{maximum}} derniers projets. Les autres restent ici jusqu’à leur prochaine ouverture.',
  },
  unreadable: {
    project: 'Projet illisible',
    projectHint: 'Laissé en l’état. Touchez pour savoir pourquoi.',
    settings: 'Vos paramètres sont illisibles',
    inventory: 'Votre râtelier est illisible',
    message:
      'Les données restent en l’état, donc rien n’est enregistré. Repartir de zéro en conserve une copie.',
    startAfresh: 'Repartir de zéro',
  },
};
