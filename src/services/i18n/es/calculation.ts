import type { Catalogue } from '../en';

export const calculation: Catalogue['calculation'] = {
  allProfiles: 'Todos los perfiles',
  lengths_one: '{{count}} longitud',
  lengths_other: '{{count}} longitudes',
  barsOfLength: 'barras de {{length}}',
  stockLengths_one: '{{count}} longitud de barra',
  stockLengths_other: '{{count}} longitudes de barra',
  planReplaced_one: 'Plan recalculado',
  planReplaced_other: '{{count}} planes recalculados',

  profileChoice: {
    title: '¿Qué perfil?',
    subtitle: 'Cada perfil tiene su propio plan.',
  },

  empty: {
    title: 'No hay piezas que planificar',
    message: 'Añada piezas, desbloquee alguna o acorte las demasiado largas.',
    action: 'Ver las piezas',
  },

  algorithm: {
    title: 'Algoritmo',
    step: 'Paso 3 de 3',
    recommended: 'Recomendado',
    goal: 'Objetivo',
    run: 'Ejecutar',
  },

  descriptions: {
    OPTIMIZED_PLUS: 'El mínimo de barras y el mejor plan para su objetivo',
    OPTIMIZED: 'El mínimo de barras, en poco tiempo',
    GROUPED: 'Corta cada marca en serie',
    HYBRID: 'La pieza más larga y luego la mejor combinación',
    KNAPSACK: 'Apura cada barra al máximo',
    GREEDY: 'Las más largas primero, como a mano',
  },

  progress: {
    label: 'Progreso del cálculo',
    titles: {
      START: 'Calculando…',
      BARS: 'Ahorrando barras…',
      LENGTH: 'Ahorrando material…',
      WASTE: 'Agrupando retales…',
      CHANGES: 'Reduciendo programas…',
    },
    position: 'perfil {{number}} de {{total}}',
    best: 'Mejor hasta ahora',
    bound: 'Mínimo teórico',
    programs: 'Programas',
    usePlan: 'Usar este plan',
  },

  compare: {
    title: 'Comparar',
    open: 'Comparar algoritmos',
    columns: {
      barCount: 'Barras',
      stockMm: 'Material',
      programCount: 'Progr.',
      changeCount: 'Cambios',
      longestOffcutMm: 'Retal máx.',
    },
    best: 'Mejor valor',
    waiting: 'En espera',
    omitted_one: 'Deja fuera {{count}} pieza',
    omitted_other: 'Deja fuera {{count}} piezas',
    use: 'Usar {{algorithm}}',
  },
};
