import type { Catalogue } from '../en';

export const setup: Catalogue['setup'] = {
  title: 'Dados do projeto',
  step: 'Passo {{number}} de 3',
  next: 'Seguinte',
  projectName: 'Nome do projeto',
  example: 'p. ex. {{example}}',

  barAndSaw: 'Barra e serra',
  stockLength: 'Comprimento da barra',
  numberedLength: 'Comprimento {{number}}',
  barCount: 'Barras',
  numberedBarCount: 'Barras do comprimento {{number}}',
  barCountHint: 'Deixe «Barras» em branco se puder comprar as que forem precisas.',
  addLength: 'Adicionar um comprimento ou limitar as barras',
  removeLength: 'Remover o comprimento {{number}}',
  rememberedStock: 'Últimas barras de {{profile}}',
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
    TYPED: 'Peso indicado à mão, só para este perfil',
    IMPORTED: 'Peso lido dos ficheiros importados',
    TABLE: 'Peso da tabela de perfis {{family}}',
    DIMENSIONS: 'Peso calculado pelas dimensões, para aço',
    DESIGNATION: 'Peso lido da designação do perfil',
    NONE: 'Indique o peso para ver quanto pesa e custa o projeto',
  },

  materialTitle: 'Barras e preço',
  useJobStock: 'Usar as barras do projeto: {{stock}}',
  followsJobStock: 'São as barras do projeto. Uma alteração aqui vale só para este perfil.',
  ownStock_one: 'Este perfil usa barras próprias:',
  ownStock_other: 'Estes {{count}} perfis usam barras próprias:',
  ownPrice_one: 'Este perfil tem preço próprio:',
  ownPrice_other: 'Estes {{count}} perfis têm preço próprio:',
  ownWeight_one: 'Este perfil tem peso próprio:',
  ownWeight_other: 'Estes {{count}} perfis têm peso próprio:',
  newPiecesOnly:
    'O perfil e a qualidade valem para as próximas peças que escrever. As da lista mantêm os seus.',
  applyToPieces: 'Mudar as peças da lista para {{material}}',
  materialMissing: 'Este perfil já não está no projeto',

  errors: {
    duplicateLength: 'Já está na lista. Indique outro comprimento',
    barTooShort: 'Indique mais do que os {{minimum}} que a serra gasta',
    allowanceTooLong: 'Indique menos de {{maximum}}, senão não resta barra para cortar',
  },
};
