import type { Catalogue } from '../en';

export const home: Catalogue['home'] = {
  tagline: 'Todas as peças, com menos barras',
  emptyMessage: 'Comece um cálculo ou abra o exemplo',
  newCalculation: 'Novo cálculo',
  openExample: 'Abrir exemplo',
  importFiles: 'Importar',
  exampleName: 'Mezanino da oficina',
  recentProjects: 'Projetos recentes',
  recentCount: '{{listed}} de {{maximum}}',
  today: 'Hoje',
  yesterday: 'Ontem',
  draft: 'Rascunho',
  allCut: 'Tudo cortado',
  atTheSaw: 'Na serra',
  shareProject: 'Partilhar o projeto',
  shareProjectHint: 'Abre no Kerfbar de outro telemóvel, com planos e progresso',
  deleteProject: 'Eliminar projeto',
  projectDeleted: '«{{name}}» eliminado',
  archive: {
    title: 'Arquivo',
    projects_one: '{{count}} projeto mais antigo',
    projects_other: '{{count}} projetos mais antigos',
    emptyTitle: 'O arquivo está vazio',
    explanation:
      'O ecrã inicial mostra os {{maximum}} projetos mais recentes. Os outros ficam aqui até voltar a abri-los.',
  },
  unreadable: {
    project: 'Projeto ilegível',
    projectHint: 'Ficou como estava. Toque para saber porquê.',
    settings: 'Não foi possível ler as definições',
    inventory: 'Não foi possível ler a estante',
    message:
      'Os dados guardados ficam como estão, por isso as alterações não são guardadas. Ao recomeçar, fica uma cópia.',
    startAfresh: 'Recomeçar',
  },
};
