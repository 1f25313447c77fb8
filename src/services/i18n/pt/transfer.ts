import type { Catalogue } from '../en';

export const transfer: Catalogue['transfer'] = {
  projects_one: '{{count}} projeto',
  projects_other: '{{count}} projetos',
  backupAdvice: 'O Kerfbar não guarda cópias na nuvem. Guarde este ficheiro fora do telemóvel.',
  leftOut_one: '{{count}} projeto ilegível fica de fora',
  leftOut_other: '{{count}} projetos ilegíveis ficam de fora',
  tooLarge: 'Não cabe num só ficheiro',
  tooLargeAdvice: 'Partilhe os maiores projetos um a um, elimine-os e repita a cópia.',
  chooseTitle: 'Escolha um ficheiro .kerfbar',
  chooseMessage: 'Verá o que contém antes de alguma coisa mudar neste telemóvel.',
  chooseFile: 'Escolher ficheiro',
  errorTitle: 'Não é possível abrir este ficheiro',
  errors: {
    NOT_KERFBAR:
      'Não é um ficheiro Kerfbar. Para uma lista de peças, use «Importar» no ecrã inicial.',
    TOO_LARGE: 'Tem mais de {{limit}}\u00A0MB.',
    DAMAGED: 'Está danificado ou incompleto. Peça que o enviem de novo.',
    NEWER_VERSION:
      'Vem de uma versão mais recente do Kerfbar. Atualize a aplicação e volte a abri-lo.',
    READ_FAILED: 'O telemóvel não o conseguiu ler. Guarde-o no telemóvel e escolha-o aqui.',
  },
  statuses: {
    NEW: 'Novo',
    IDENTICAL: 'Já existe',
    DIFFERENT: 'Diferente',
  },
  resolutions: {
    KEEP_BOTH: 'Manter ambos',
    REPLACE: 'Substituir pelo do ficheiro',
    SKIP: 'Manter só o do telemóvel',
  },
  losesProgress: 'Há peças já cortadas neste telemóvel que voltariam a aparecer por cortar',
  copyName: '{{name}} (cópia)',
  addRemnants_one: 'Adicionar {{count}} sobra à estante',
  addRemnants_other: 'Adicionar {{count}} sobras à estante',
  replaceSettings: 'Usar as definições do ficheiro',
  replaceSettingsHint: 'Idioma, unidades, predefinições e barras memorizadas',
  confirm: 'Adicionar ao telemóvel',
  opened: 'Ficheiro adicionado ao telemóvel',
};
