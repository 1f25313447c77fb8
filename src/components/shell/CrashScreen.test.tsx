import { screen } from '@testing-library/react-native';

import { listEndSlopes } from '@/services/planning/programs/endCuts';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

jest.mock('@/services/planning/programs/endCuts');

test('keeps an unsaved project when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  listEndSlopes.mockReturnValue([]);
  const { services } = await renderApp();
  services.documentStore.shouldFailWrites = true;
  await pressControl('Open example');
  await screen.findByRole('button', { name: 'Start cutting' });

  listEndSlopes.mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await pressControl('Start cutting');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControl('Go to Home');
  expect(screen).toHavePathname('/');
  expect(screen.getByText('Workshop mezzanine')).toBeOnTheScreen();
});
