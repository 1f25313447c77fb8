import type { Catalogue } from '../en';

export const calculation: Catalogue['calculation'] = {
  allProfiles: 'Todos os perfis',
  lengths_one: '{{count}} comprimento',
  lengths_other: '{{count}} comprimentos',
  barsOfLength: 'barras de {{length}}',
  stockLengths_one: '{{count}} comprimento de barra',
  stockLengths_other: '{{count}} comprimentos de barra',
  planReplaced_one: 'Plano recalculado',
  planReplaced_other: '{{count}} planos recalculados',

  profileChoice: {
    title: 'Que perfil?',
    subtitle: 'Cada perfil tem o seu plano.',
  },

  empty: {
    title: 'Não há peças para planear',
    message: 'Adicione peças, desbloqueie algumas ou encurte as demasiado compridas.',
    action: 'Ver as peças',
  },

  algorithm: {
    title: 'Algoritmo',
    step: 'Passo 3 de 3',
    recommended: 'Recomendado',
    goal: 'Objetivo',
    run: 'Executar',
  },

  descriptions: {
    OPTIMIZED_PLUS: 'O mínimo de barras e o melhor plano para o seu objetivo',
    OPTIMIZED: 'O mínimo de barras, em pouco tempo',
    GROUPED: 'Corta cada marca em série',
    HYBRID: 'A peça mais comprida e depois a melhor combinação',
    KNAPSACK: 'Aproveita cada barra ao máximo',
    GREEDY: 'As mais compridas primeiro, como à mão',
  },

  progress: {
    label: 'Progresso do cálculo',
    titles: {
      START: 'A calcular…',
      BARS: 'A poupar barras…',
      LENGTH: 'A poupar material…',
      WASTE: 'A agrupar sobras…',
      CHANGES: 'A reduzir os programas…',
    },
    position: 'perfil {{number}} de {{total}}',
    best: 'Melhor até agora',
    bound: 'Mínimo teórico',
    programs: 'Programas',
    usePlan: 'Usar este plano',
  },

  compare: {
    title: 'Comparar',
    open: 'Comparar algoritmos',
    columns: {
      barCount: 'Barras',
      stockMm: 'Material',
      programCount: 'Progr.',
      changeCount: 'Trocas',
      longestOffcutMm: 'Maior sobra',
    },
    best: 'Melhor valor',
    waiting: 'Em espera',
    omitted_one: 'Deixa {{count}} peça de fora',
    omitted_other: 'Deixa {{count}} peças de fora',
    use: 'Usar {{algorithm}}',
  },
};
