import type { Catalogue } from '../en';

export const home: Catalogue['home'] = {
  tagline: 'Todas las piezas, con menos barras',
  emptyMessage: 'Empiece un cálculo o abra el ejemplo',
  newCalculation: 'Nuevo cálculo',
  openExample: 'Abrir ejemplo',
  importFiles: 'Importar',
  exampleName: 'Altillo del taller',
  recentProjects: 'Proyectos recientes',
  recentCount: '{{listed}} de {{maximum}}',
  today: 'Hoy',
  yesterday: 'Ayer',
  draft: 'Borrador',
  allCut: 'Todo cortado',
  atTheSaw: 'En la sierra',
  shareProject: 'Compartir el proyecto',
  shareProjectHint: 'Se abre en Kerfbar en otro teléfono, con planes y avance',
  deleteProject: 'Eliminar proyecto',
  projectDeleted: '«{{name}}» eliminado',
  archive: {
    title: 'Archivados',
    projects_one: '{{count}} proyecto anterior',
    projects_other: '{{count}} proyectos anteriores',
    emptyTitle: 'No hay proyectos archivados',
    explanation:
      'La pantalla de inicio muestra los {{maximum}} últimos proyectos. Los demás quedan aquí hasta que vuelva a abrirlos.',
  },
  unreadable: {
    project: 'Proyecto ilegible',
    projectHint: 'Sigue como estaba. Toque para ver por qué.',
    settings: 'No se han podido leer los ajustes',
    inventory: 'No se ha podido leer la estantería',
    message:
      'Los datos se dejan como están, así que los cambios no se guardan. Al empezar de cero se conserva una copia.',
    startAfresh: 'Empezar de cero',
  },
};
