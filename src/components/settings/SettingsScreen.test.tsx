import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/userActions';

function restartApp(view) {
  view.unmount();
  return renderApp({ services: view.services, initialUrl: '/settings' });
}

test('keeps the chosen language after a restart', async () => {
  const view = await renderApp({ initialUrl: '/settings' });
  await pressControl('Français', 'radio');
  await restartApp(view);
  expect(screen.getByRole('heading', { name: 'Paramètres' })).toBeOnTheScreen();
});

test('marks a rounded length and keeps its value when the units change back', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressControl('Feet and inches', 'radio');
  expect(screen.getByLabelText('Stock bar length')).toHaveDisplayValue(`≈19'-8 1/4"`);
  await pressControl('Millimetres', 'radio');
  expect(screen.getByLabelText('Stock bar length')).toHaveDisplayValue('6000');
});

test('stores no prefix of a value that ends up invalid', async () => {
  const view = await renderApp({ initialUrl: '/settings' });
  await typeText('Stock bar length', '12');
  await typeText('Stock bar length', '12.000');
  await restartApp(view);
  expect(screen.getByLabelText('Stock bar length')).toHaveDisplayValue('6000');
});
