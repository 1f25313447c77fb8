import type { Catalogue } from '../en';

export const demo: Catalogue['demo'] = {
  watch: 'Ver a demonstração',
  title: 'O Kerfbar em 45 segundos',
  subtitle: 'Da lista de peças à serra',
  noConnection: 'Sem ligação',
  failed: 'Não foi possível reproduzir a demonstração',
  failedHint: '«Abrir exemplo», no ecrã inicial, mostra o mesmo projeto.',
};
