import { screen } from '@testing-library/react-native';

import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { buildPlannedProject, buildProject } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

const DEMO_URL = 'https://demo.example/kerfbar';

function buildElevenProjects() {
  return Array.from({ length: 11 }, (_, index) => ({
    ...buildProject([], { name: `Job ${index + 1}` }),
    updatedAt: new Date(2020, 0, index + 1).toISOString(),
  }));
}

test('lists a project with its profile, efficiency and bars', async () => {
  await renderApp({ projects: [await buildPlannedProject([[1998, 6]])] });
  expect(screen.getByRole('button', { name: /^Test job/ })).toHaveTextContent(
    /IPE200 · Today99.9%2 bars/,
  );
});

test('restores a deleted project with Undo', async () => {
  await renderApp({ projects: [buildProject()] });
  await pressControl('More actions for Test job');
  await pressControl('Delete project');
  expect(screen.queryByText('Test job')).toBeNull();
  await pressControl('Undo');
  expect(screen.getByText('Test job')).toBeOnTheScreen();
});

test('returns an archived project to Home when it is reopened', async () => {
  await renderApp({ projects: buildElevenProjects() });
  expect(screen.queryByText('Job 1')).toBeNull();
  await pressControl(/^Archive/);
  await pressControl(/^Job 1/);
  await pressControl('Back');
  expect(screen).toHavePathname('/');
  expect(screen.getByText('Job 1')).toBeOnTheScreen();
});

test('explains a project from a newer version', async () => {
  const services = createMemoryServices();
  services.documentStore.entries.set('project.future', '{"schemaVersion":2}');
  await renderApp({ services });
  await pressControl(/^Unreadable project/);
  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('shows a failed save until Retry succeeds', async () => {
  const { services } = await renderApp();
  services.documentStore.shouldFailWrites = true;
  await pressControl('Open example');
  expect(await screen.findByText('Could not save project')).toBeOnTheScreen();

  services.documentStore.shouldFailWrites = false;
  await pressControl('Retry');
  expect(screen.queryByText('Changes are not saved yet')).toBeNull();
  expect(services.documentStore.entries.size).toBeGreaterThan(0);
});

describe('the demo', () => {
  test('opens the configured address in the browser', async () => {
    const { services } = await renderApp({ services: createMemoryServices({ demoUrl: DEMO_URL }) });
    await pressControl('Watch the demo');
    expect(services.browser.openedUrls).toEqual([DEMO_URL]);
  });

  test('says "No connection" instead when offline', async () => {
    const services = createMemoryServices({ demoUrl: DEMO_URL, isOnline: false });
    await renderApp({ services });
    await pressControl('Watch the demo');
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(services.browser.openedUrls).toEqual([]);
  });

  test('plays the bundled recording when no address is configured', async () => {
    await renderApp();
    await pressControl('Watch the demo');
    expect(screen).toHavePathname('/demo');
  });
});
