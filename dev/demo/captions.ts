import type { Language } from '@/services/model/appSettings';

const en = {
  projectName: 'Gate frame',
  home: 'From a piece list to the fewest bars',
  setup: 'Name the profile, the bar and the kerf',
  pieces: 'Type the pieces, or import DSTV, KISS or a spreadsheet',
  algorithm: 'Six algorithms, all on the phone, all offline',
  results: 'Two bars instead of three, and proof that it is the minimum',
  example: 'A whole job has a plan for each profile',
  drawing: 'Every piece has its shop drawing',
  purchaseList: 'One list says what to buy',
  export: 'Print the plan, or share it',
  saw: 'At the saw: one cut at a time',
  progress: 'Every tap is saved, so nothing is cut twice',
};

export type Captions = typeof en;

export const CAPTIONS: Record<Language, Captions> = {
  en,
  pt: {
    projectName: 'Portão',
    home: 'Da lista de peças ao mínimo de barras',
    setup: 'Indique o perfil, a barra e a espessura de corte',
    pieces: 'Escreva as peças ou importe DSTV, KISS ou uma folha de cálculo',
    algorithm: 'Seis algoritmos, no telemóvel e sem rede',
    results: 'Duas barras em vez de três, com a prova de que é o mínimo',
    example: 'Um projeto tem um plano para cada perfil',
    drawing: 'Cada peça tem o seu desenho de fabrico',
    purchaseList: 'Uma só lista diz o que comprar',
    export: 'Imprima o plano ou partilhe-o',
    saw: 'Na serra: um corte de cada vez',
    progress: 'Cada toque fica guardado e nada se corta duas vezes',
  },
  es: {
    projectName: 'Portón',
    home: 'De la lista de piezas al mínimo de barras',
    setup: 'Indique el perfil, la barra y el ancho de corte',
    pieces: 'Escriba las piezas o importe DSTV, KISS o una hoja de cálculo',
    algorithm: 'Seis algoritmos, en el teléfono y sin conexión',
    results: 'Dos barras en vez de tres, con la prueba de que es el mínimo',
    example: 'Un proyecto tiene un plan para cada perfil',
    drawing: 'Cada pieza tiene su plano de taller',
    purchaseList: 'Una sola lista dice qué comprar',
    export: 'Imprima el plan o compártalo',
    saw: 'En la sierra: corte a corte',
    progress: 'Cada toque se guarda y nada se corta dos veces',
  },
  fr: {
    projectName: 'Portail',
    home: 'De la liste de pièces au minimum de barres',
    setup: 'Indiquez le profilé, la barre et le trait de scie',
    pieces: 'Saisissez les pièces ou importez du DSTV, du KISS ou un tableur',
    algorithm: 'Six algorithmes, sur le téléphone et hors ligne',
    results: 'Deux barres au lieu de trois, et la preuve que c’est le minimum',
    example: 'Un projet a un plan par profilé',
    drawing: 'Chaque pièce a son dessin d’atelier',
    purchaseList: 'Une seule liste dit quoi commander',
    export: 'Imprimez le plan ou partagez-le',
    saw: 'À la scie\u00A0: une coupe à la fois',
    progress: 'Chaque appui est enregistré et rien n’est débité deux fois',
  },
};
