import type { Catalogue } from '../en';

export const demo: Catalogue['demo'] = {
  watch: 'Ver a demonstração',
  title: 'O Kerfbar em 45 segundos',
  subtitle: 'Com legendas em inglês',
  noConnection: 'Sem ligação',
  failed: 'Não foi possível reproduzir a demonstração',
  failedHint: '«Abrir exemplo», no início, mostra o mesmo trabalho.',
};
