import path from 'node:path';

import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/hooks/useServices';
import type { Project } from '@/services/model/project';
import { createProjectRepository } from '@/services/storage/projectRepository';

import { createMemoryServices, type MemoryServices } from './memoryServices';

const ROUTES_DIRECTORY = path.join(__dirname, '..', '..', 'src', 'app');

export interface RenderAppOptions {
  initialUrl?: string;
  services?: MemoryServices;
  /** Stored before the app starts. */
  projects?: Project[];
}

/** Starts the app on its real routes and waits for it to load. Jest's timers are fake from here. */
export async function renderApp({
  initialUrl = '/',
  services = createMemoryServices(),
  projects = [],
}: RenderAppOptions = {}) {
  const repository = createProjectRepository(services.documentStore);
  for (const project of projects) await repository.saveProject(project);

  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return Object.assign(view, { services });
}
