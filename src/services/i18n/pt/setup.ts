import type { Catalogue } from '../en';

export const setup: Catalogue['setup'] = {
  title: 'Dados do trabalho',
  step: 'Passo {{number}} de 3',
  next: 'Seguinte',
  projectName: 'Nome do projeto',
  example: 'p. ex. {{example}}',

  barAndSaw: 'Barra e serra',
  stockLength: 'Comprimento da barra',
  numberedLength: 'Comprimento {{number}}',
  barCount: 'Barras',
  numberedBarCount: 'Barras do comprimento {{number}}',
  barCountHint: 'Deixe Barras em branco se puder comprar as que forem precisas.',
  addLength: 'Adicionar um comprimento ou limitar as barras',
  removeLength: 'Remover o comprimento {{number}}',
  rememberedStock: 'Último stock de {{profile}}',
  useRememberedStock: 'Usar',
  clampAndOffcuts: 'Aperto e sobras',
  clampHint: 'Fica no fim de cada barra, para a serra a prender.',
  minRemnant: 'Sobra mínima a guardar',
  minRemnantHint: 'As mais curtas contam como sucata.',
  usesInventory: 'Usar sobras da estante',

  weightAndCost: 'Peso e custo (opcional)',
  weightPerMetre: 'Peso por metro',
  weightPerFoot: 'Peso por pé',
  price: 'Preço',
  weightSources: {
    TYPED: 'Peso indicado por si, só para este perfil',
    IMPORTED: 'Peso lido dos ficheiros importados',
    TABLE: 'Peso da tabela de perfis {{family}}',
    DIMENSIONS: 'Peso calculado pelas dimensões, para aço',
    DESIGNATION: 'Peso lido da designação do perfil',
    NONE: 'Indique o peso para ver quanto pesa e custa o trabalho',
  },

  materialTitle: 'Stock e preço',
  useJobStock: 'Usar o stock do trabalho: {{stock}}',
  followsJobStock: 'É o stock do trabalho. Uma alteração aqui vale só para este perfil.',
  ownStock_one: 'Este perfil usa o seu próprio stock:',
  ownStock_other: 'Estes {{count}} perfis usam o seu próprio stock:',
  ownPrice_one: 'Este perfil usa o seu próprio preço:',
  ownPrice_other: 'Estes {{count}} perfis usam o seu próprio preço:',
  ownWeight_one: 'Este perfil tem o seu próprio peso:',
  ownWeight_other: 'Estes {{count}} perfis têm o seu próprio peso:',
  newPiecesOnly:
    'O perfil e a qualidade valem para as próximas peças que escrever. As da lista mantêm os seus.',
  applyToPieces: 'Mudar as peças da lista para {{material}}',
  materialMissing: 'Este perfil já não está no projeto',

  errors: {
    duplicateLength: 'Já está na lista. Indique outro comprimento',
    barTooShort: 'Indique mais do que os {{minimum}} que a serra gasta',
    allowanceTooLong: 'Indique menos de {{maximum}}, ou não resta barra para cortar',
  },
};
