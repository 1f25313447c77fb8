export const demo = {
  watch: 'Watch the demo',
  title: 'Kerfbar in 45 seconds',
  subtitle: 'From piece list to saw',
  noConnection: 'No connection',
  failed: 'The demo could not be played',
  failedHint: '“Open example” on Home shows the same job.',
};
