import type { ColumnRole } from './types';

const LENGTH =
  'length|lenght|len|lg|lgr|lgth|comprimento|compr?|longitude?|largo|longueur|long|lange';
const QUANTITY =
  'quantity|qty|qnty?|count|quantidade|qtde?|qt|quant|cantidad|cant|ctd|cdad|quantite|qte';
const MARK = 'mark|mk|pos|position|marca|posicao|posicion|repere|rep';
const PIECE = 'part|piece|item|peca|pieza';
const PROFILE = 'profile?|section|perfil|secc?ao|seccion';
const EACH = 'each|ea|unit|unitari[ao]|unitaire|un|ud|u';
/** `Ext.` means extended before a noun, and exterior after one. */
const TOTAL = 'totale?s?|totais|totaux|tot|^ext|extended|sum|cumul(ee?s?)?|acumulad[ao]';
const GRADE = 'grade|quality|qualidade|calidad|nuance|qualite';

/** Words that make a column something other than a value of one piece, as in `Total length`. */
export const EXCLUDED_WORD_PATTERN = new RegExp(
  `\\b(${TOTAL}|stock(?! number)|edge|offcut|waste|sobra|retal|chute|chant|canto|assembly|assy|kg|lbs?)\\b`,
);

/** Half of a label that takes two rows: `Unit` or `Total (m)`, above or below `Length`. */
export const QUALIFIER_PATTERN = new RegExp(`^(${EACH}|${TOTAL})( [a-z]{1,3})?$`);

export const ANGLE_PATTERN =
  /\b(ang|angle|angulo|mitre|miter|bevel|inglete|esquadria|biais|onglet)s?\d?\b|^(left|right) (web|flange)$/;

/** Words that change the subject of a label, as in `Bar length` and `Length tolerance`. */
const OTHER_SUBJECT = 'bar|barra|barre|weight|mass|peso|poids|tolerance|tolerancia';

function matchLabel(alternatives: string): RegExp {
  return new RegExp(`^(${alternatives})s?$`);
}

/** Matches a label that has a word from each group, in any order, and no other subject. */
function matchWords(...groups: string[]): RegExp {
  const lookaheads = groups.map((alternatives) => `(?=.*\\b(${alternatives})s?\\b)`);
  return new RegExp(`^(?!.*\\b(${OTHER_SUBJECT})s?\\b)${lookaheads.join('')}`);
}

/** Headers that give the profile only when no other column describes the section. */
export const DESCRIPTION_PATTERN = matchLabel(
  'description|descricao|descripcion|designation|designacao|designacion',
);

/** A profile in two columns: the family, such as `W` or `Tube`, and its size. */
export const FAMILY_PATTERN = matchLabel(`${PROFILE}|shape|type|tipo`);
export const SIZE_PATTERN = matchLabel(`${PROFILE}|size|dim|dimensione?|dimensao|dimensoe|medida`);

/** Without a profile column, a diameter belongs to round bars or to a list of bolts. */
export const DIAMETER_PATTERN = matchLabel('diameter|diametro|diametre|diam?');

/** Labels of a column that can hold row numbers, marks or quantities. */
export const ROW_NUMBER_PATTERN = /^(n ?o?|nr|num|number|numero)$/;

/** Labels of a quantity when their cells are whole numbers, and otherwise of a name or a unit. */
export const POSSIBLE_QUANTITY_PATTERN = /^(nombre|amount|units|u|und?|unid|q)$/;

/** Labels that count pieces. Beside one, `Quantity` can be a weight or a total length. */
export const PIECE_COUNT_PATTERN =
  /^(pcs|pieces|pecas|piezas|pza?s|nb|nbre?|uds?|unidades|partes (iguais|iguales)|ve[zc]es|reqd|required|anzahl|stuck|stk)$/;

/** `Total qty` and `Qty per assembly`: the quantity when alone, and a question beside another. */
export const QUALIFIED_QUANTITY_PATTERN = matchWords(QUANTITY, 'totale?|tot|assembly|assy');

/** Patterns for normalised labels, the best first. A column takes the first role that it matches. */
export const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['length', matchWords(LENGTH, 'saw|cut|cutting|raw|corte|bruto|cruda|debit|coupe')],
  ['length', matchLabel('cutlength|sawlength')],
  ['length', matchLabel(`(${LENGTH}|l)( p[aeo]r| d[ae]| de la)? (${EACH}|${PIECE})`)],
  ['length', matchLabel(`(${EACH}|${PIECE}) (${LENGTH})`)],
  ['length', matchLabel(LENGTH)],
  ['length', matchWords(LENGTH)],
  ['length', matchLabel('l|medida|unit qty')],

  ['quantity', matchLabel('item qty')],
  ['quantity', matchLabel(QUANTITY)],
  ['quantity', matchWords(QUANTITY)],
  [
    'quantity',
    /^(n ?o?|nb|nbre|num|number|numero|nombre) (of |de )?(pieces|pcs|parts|pecas|piezas|off)$/,
  ],
  ['quantity', PIECE_COUNT_PATTERN],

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
  ['profile', DIAMETER_PATTERN],

  ['grade', matchWords(GRADE)],
  ['grade', matchLabel('material|matl|steel|aco|acero|acier|matiere|materiau|classe')],

  ['unit', matchLabel('unit|uom|unidade|unidad|unite')],
  ['width', /^(width|largura|ancho|anchura|largeur)\b/],
  ['thickness', /^(thickness|espessura|espesor|grosor|epaisseur)\b/],
];
