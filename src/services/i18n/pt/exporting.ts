import type { Catalogue } from '../en';

export const exporting: Catalogue['exporting'] = {
  title: 'Exportar',
  print: 'Imprimir',
  share: 'Partilhar',
  format: 'Formato',
  scope: 'O que exportar',
  scopes: {
    range_one: 'Programa {{range}}',
    range_other: 'Programas {{range}}',
    material: 'Este perfil',
    project: 'Todo o projeto',
  },
  formats: {
    report: 'PDF com esquemas',
    compact: 'PDF compacto',
    csv: 'CSV',
    xml: 'XML',
    kiss: 'KISS',
    labels: 'Etiquetas',
    project: 'Projeto',
  },
  descriptions: {
    csv: 'Uma linha por corte',
    xml: 'O plano e as suas peças',
    kiss: 'A lista de peças',
    labels: 'Uma por peça, {{count}} por folha',
    project: 'Para abrir noutro telemóvel',
  },
  outOfDate: 'Desatualizado',
  outOfDateAdvice: 'O projeto mudou desde o cálculo. O documento vai indicá-lo.',
  tooManyCuts: 'Demasiados cortes para este formato',
  tooManyCutsAdvice: 'O máximo é {{maximum}} e aqui há {{total}}. Exporte menos programas.',
  kiss: {
    title: 'O KISS não guarda tudo',
    MARK_CHANGED_one: '{{count}} marca é encurtada ou reescrita: {{example}}.',
    MARK_CHANGED_other: '{{count}} marcas são encurtadas ou reescritas, como {{example}}.',
    MATERIAL_CHANGED_one: '{{count}} perfil ou qualidade é reescrito: {{example}}.',
    MATERIAL_CHANGED_other: '{{count}} perfis ou qualidades são reescritos, como {{example}}.',
    LENGTH_ROUNDED_one: '{{count}} comprimento é arredondado a 0,01\u00A0mm: {{example}}.',
    LENGTH_ROUNDED_other:
      '{{count}} comprimentos são arredondados a 0,01\u00A0mm, como {{example}}.',
    geometryOmitted: 'Os ângulos e a maquinação ficam de fora.',
    gradeMissing: 'Outras aplicações podem ler uma qualidade em falta como A36.',
  },
  saved: 'Guardado: {{name}}',
  sharingUnavailable: 'A partilha não está disponível neste telemóvel. Guarde o ficheiro.',
  failed: {
    print: 'Não foi possível imprimir. Verifique o espaço livre e tente de novo.',
    save: 'Não foi possível guardar o ficheiro. Liberte espaço ou escolha outra pasta.',
    share: 'Não foi possível partilhar. Verifique o espaço livre e tente de novo.',
  },
};
