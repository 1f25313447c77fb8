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
    title: 'Archivo',
    projects_one: '{{count}} proyecto anterior',
    projects_other: '{{count}} proyectos anteriores',
    emptyTitle: 'El archivo está vacío',
    explanation:
      'El inicio muestra los {{maximum}} últimos proyectos. Los demás quedan aquí y vuelven al inicio al abrirlos.',
  },
  unreadable: {
    project: 'Proyecto ilegible',
    projectHint: 'No se ha tocado. Pulse para ver el motivo.',
    settings: 'No se han podido leer los ajustes',
    inventory: 'No se ha podido leer la estantería',
    message:
      'Los datos guardados no se tocan, así que los cambios no se guardan. Al empezar de cero se conserva una copia.',
    startAfresh: 'Empezar de cero',
  },
};
