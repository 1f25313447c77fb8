import type { Catalogue } from '../en';

export const demo: Catalogue['demo'] = {
  watch: 'Ver la demostración',
  title: 'Kerfbar en 45 segundos',
  subtitle: 'De la lista de piezas a la sierra',
  noConnection: 'Sin conexión',
  failed: 'No se ha podido reproducir la demostración',
  failedHint: '«Abrir ejemplo», en la pantalla de inicio, muestra el mismo proyecto.',
};
