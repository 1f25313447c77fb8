import type { ColumnRole } from './types';

const LENGTH = 'length|lenght|len|lg|lgth|comprimento|compr?|longitud|largo|longueur|long|lange';
const QUANTITY = 'quantity|qty|qnty?|count|quantidade|qtde?|qt|quant|cantidad|cant|quantite|qte';
const MARK = 'mark|mk|pos|position|marca|posicao|posicion|repere|rep';
const PIECE = 'part|piece|item|peca|pieza';
const PROFILE = 'profile?|section|perfil|secc?ao|seccion';
const GRADE = 'grade|quality|qualidade|calidad|nuance|qualite';

/** Words that make a column something other than a value of one piece, as in `Total length`. */
export const EXCLUDED_WORD_PATTERN =
  /\b(totale?|tot|ext|sum|stock(?! number)|edge|offcut|waste|sobra|retal|chute|chant|canto|assembly|assy)\b/;

const BAR_WORD_PATTERN = '(?!.*\\b(bars?|barras?|barres?)\\b)';

function matchLabel(alternatives: string): RegExp {
  return new RegExp(`^(${alternatives})s?$`);
}

/** Matches a label that has a word from each group, in any order, and is not about stock bars. */
function matchWords(...groups: string[]): RegExp {
  const lookaheads = groups.map((alternatives) => `(?=.*\\b(${alternatives})s?\\b)`);
  return new RegExp(`^${BAR_WORD_PATTERN}${lookaheads.join('')}`);
}

/** Headers that give the profile only when no other column describes the section. */
export const DESCRIPTION_PATTERN = matchLabel(
  'description|descricao|descripcion|designation|designacao|designacion',
);

/** Labels of a column that can hold row numbers, marks or quantities. */
export const ROW_NUMBER_PATTERN = /^(no?|nr|num|number|numero)$/;

/** Labels that are the quantity when no other column is, and their cells are whole numbers. */
export const POSSIBLE_QUANTITY_PATTERN = /^(nombre|amount|units|un|unid)$/;

/** `Total qty` and `Qty per assembly`: the quantity when alone, and a question beside another. */
export const QUALIFIED_QUANTITY_PATTERN = matchWords(QUANTITY, 'totale?|tot|assembly|assy');

/** Patterns for normalised labels, the best first. A column takes the first role that it matches. */
export const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['length', matchWords(LENGTH, 'saw|cut|cutting|raw|corte|bruto|cruda|debit|coupe')],
  ['length', matchLabel('cutlength|sawlength')],
  ['length', matchLabel(LENGTH)],
  ['length', matchWords(LENGTH)],
  ['length', matchLabel('l|medida|unit qty')],

  ['quantity', matchLabel('item qty')],
  ['quantity', matchLabel(QUANTITY)],
  ['quantity', matchWords(QUANTITY)],
  [
    'quantity',
    /^(no?|nb|nbre|number|numero|nombre) (of |de )?(pieces|pcs|parts|pecas|piezas|off)$/,
  ],
  ['quantity', /^(pcs|pieces|pecas|piezas|nb|nbre?|uds?|unidades|reqd|required|anzahl|stuck|stk)$/],

  ['mark', matchWords(MARK, PIECE)],
  ['mark', matchLabel(`${MARK}|piecemark|partmark|partpos`)],
  ['mark', matchWords('ref|reference|referencia')],
  ['mark', /^(part|piece|peca|pieza)( (no|number|id|name))?$/],
  ['mark', /^(label|tag|id|code|codigo|item( (no|number))?)$/],
  ['mark', ROW_NUMBER_PATTERN],
  ['mark', /^(name|nome|nombre|nom|etiqueta)$/],

  ['profile', matchLabel(PROFILE)],
  ['profile', matchWords(PROFILE)],
  ['profile', matchLabel('size|shape|stock number|family and type')],
  ['profile', DESCRIPTION_PATTERN],

  ['grade', matchWords(GRADE)],
  ['grade', matchLabel('material|matl|steel|aco|acero|acier|matiere|materiau|classe')],

  ['unit', matchLabel('unit|uom|unidade|unidad|unite')],
  ['width', /^(width|largura|ancho|anchura|largeur)\b/],
  ['thickness', /^(thickness|espessura|espesor|grosor|epaisseur)\b/],
];
