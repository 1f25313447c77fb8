export const calculation = {
  allProfiles: 'All profiles',
  lengths_one: '{{count}} length',
  lengths_other: '{{count}} lengths',
  barsOfLength: '{{length}} bars',
  stockLengths_one: '{{count}} bar length',
  stockLengths_other: '{{count}} bar lengths',
  planReplaced_one: 'Plan recalculated',
  planReplaced_other: '{{count}} plans recalculated',

  profileChoice: {
    title: 'Which profile?',
    subtitle: 'Each profile gets its own plan.',
  },

  empty: {
    title: 'No pieces to plan',
    message: 'Add pieces, unlock some, or shorten those that are too long.',
    action: 'Go to Pieces',
  },

  algorithm: {
    title: 'Algorithm',
    step: 'Step 3 of 3',
    recommended: 'Recommended',
    goal: 'Goal',
    run: 'Run',
  },

  descriptions: {
    OPTIMIZED_PLUS: 'Fewest bars, then the best plan for your goal',
    OPTIMIZED: 'Fewest bars, quickly',
    GROUPED: 'Keeps each mark together on the saw',
    HYBRID: 'Longest piece first, then the best fill',
    KNAPSACK: 'Fills each bar as full as it can',
    GREEDY: 'Longest first, as you would by hand',
  },

  progress: {
    label: 'Calculation progress',
    titles: {
      START: 'Calculating…',
      BARS: 'Looking for fewer bars…',
      LENGTH: 'Looking for less stock…',
      WASTE: 'Looking for longer offcuts…',
      CHANGES: 'Looking for fewer programs…',
    },
    position: 'profile {{number}} of {{total}}',
    best: 'Best so far',
    bound: 'Cannot be under',
    programs: 'Programs',
    usePlan: 'Use this plan',
  },

  compare: {
    title: 'Compare',
    open: 'Compare algorithms',
    columns: {
      barCount: 'Bars',
      stockMm: 'Stock',
      programCount: 'Programs',
      changeCount: 'Changes',
      longestOffcutMm: 'Longest offcut',
    },
    best: 'Best value',
    waiting: 'Waiting',
    omitted_one: 'Leaves out {{count}} piece',
    omitted_other: 'Leaves out {{count}} pieces',
    use: 'Use {{algorithm}}',
  },
};
