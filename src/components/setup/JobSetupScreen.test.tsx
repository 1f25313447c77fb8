import { screen } from '@testing-library/react-native';

import { getMaterialKey } from '@/services/model/material';
import { rememberStock } from '@/services/planning/project/jobSetup';
import { resolveMaterial, updateMaterialSettings } from '@/services/planning/project/materials';
import { createProjectRepository } from '@/services/storage/projectRepository';
import { serializeRecord } from '@/services/storage/record';

import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { APP_SETTINGS, buildProject, IPE200 } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/userActions';

const HEA200 = { profile: 'HEA200', grade: '' };
const OWN_STOCK = [{ lengthMm: 15000, quantity: 4 }];

async function openScreen(route, project = buildProject(), appSettings = APP_SETTINGS) {
  const services = createMemoryServices();
  await services.settingsStore.set('settings', serializeRecord(appSettings));
  const initialUrl = `/project/${project.id}/${route}`;
  const { unmount } = await renderApp({ initialUrl, services, projects: [project] });
  const loadProject = () => createProjectRepository(services.documentStore).loadProject(project.id);
  return { services, unmount, loadProject };
}

describe('Job setup', () => {
  test('a suggested profile fills in its weight and names the source', async () => {
    await openScreen('setup');
    await typeText('Profile', 'hea 2');
    await pressControl('HEA200');

    expect(screen.getByLabelText('Weight per metre')).toHaveDisplayValue('42.3');
    expect(screen.getByText('Weight taken from the HEA section table')).toBeOnTheScreen();
  });

  test('a valid change is stored without Continue', async () => {
    const { loadProject } = await openScreen('setup');
    await typeText('Saw kerf', '2,5');

    expect((await loadProject()).settings.saw.kerfMm).toBe(2.5);
  });

  test('erasing the bar length stores none of its prefixes', async () => {
    const { loadProject } = await openScreen('setup');
    for (const text of ['600', '60', '6', '']) await typeText('Stock bar length', text);

    expect((await loadProject()).settings.stockItems[0].lengthMm).toBe(6000);
  });

  test('a kerf as long as the bar stops Continue with a message', async () => {
    const project = buildProject();
    await openScreen('setup', project);
    await typeText('Saw kerf', '6000');
    await pressControl('Continue');

    expect(screen.getByText('Enter less than 6000 mm, or no bar is left to cut')).toBeOnTheScreen();
    expect(screen).toHavePathname(`/project/${project.id}/setup`);
  });

  test('a longer bar resolves the error of the trim', async () => {
    await openScreen('setup');
    await typeText('Trim at bar start', '7000');
    await pressControl('Continue');
    await pressControl('12000');

    expect(screen.queryAllByRole('alert')).toHaveLength(0);
  });

  test('a second stock length is stored with its number of bars', async () => {
    const { loadProject } = await openScreen('setup');
    await pressControl('Add a length or limit the bars');
    await typeText('Bar length 2', '15000');
    await typeText('Bars of length 2', '4');

    const { stockItems } = (await loadProject()).settings;
    expect(stockItems).toEqual([{ lengthMm: 6000, quantity: null }, ...OWN_STOCK]);
  });

  test('a removed stock length leaves the stored stock', async () => {
    const stockItems = [{ lengthMm: 6000, quantity: null }, ...OWN_STOCK];
    const { loadProject } = await openScreen('setup', buildProject([], { stockItems }));
    await pressControl('Remove length 1');

    expect((await loadProject()).settings.stockItems).toEqual(OWN_STOCK);
  });

  test('a repeated stock length is an error at its field', async () => {
    await openScreen('setup');
    await pressControl('Add a length or limit the bars');
    await typeText('Bar length 2', '6000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Already listed/);
  });

  test('the next job offers the stock entered for its profile', async () => {
    const { services, unmount } = await openScreen('setup');
    await pressControl('12000');
    unmount();
    const project = buildProject();
    await renderApp({ initialUrl: `/project/${project.id}/setup`, services, projects: [project] });

    expect(screen.getByText('Last used for IPE200')).toBeOnTheScreen();
    expect(screen.getByText('12000 mm')).toBeOnTheScreen();
  });

  test('Use takes the remembered stock', async () => {
    const appSettings = rememberStock(APP_SETTINGS, 'IPE200', OWN_STOCK);
    const { loadProject } = await openScreen('setup', buildProject(), appSettings);
    await pressControl('Use');

    expect(screen.getByLabelText('Bars of length 1')).toHaveDisplayValue('4');
    expect((await loadProject()).settings.stockItems).toEqual(OWN_STOCK);
  });

  test('editing in inches keeps the lengths that are displayed rounded', async () => {
    const appSettings = { ...APP_SETTINGS, unitSystem: 'INCHES' };
    const { loadProject } = await openScreen('setup', buildProject(), appSettings);
    await typeText('Trim at bar start', '1/2');

    expect((await loadProject()).settings).toMatchObject({
      stockItems: [{ lengthMm: 6000 }],
      saw: { kerfMm: 3, trimMm: 12.7 },
    });
  });

  test('going back to the first step shows what was changed from Pieces', async () => {
    await openScreen('setup');
    await pressControl('Continue');
    await pressControl(/Job setup/);
    await typeText('Saw kerf', '5');
    await pressControl('Done');
    await pressControl('Back');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saw kerf')).toHaveDisplayValue('5');
  });

  test('a profile typed after the pieces can be given to them', async () => {
    const { loadProject } = await openScreen('setup?mode=edit', buildProject([[1000]]));
    await typeText('Profile', 'hea200');
    await pressControl('Change the listed pieces to HEA200');

    expect((await loadProject()).pieces).toMatchObject([HEA200]);
  });

  test('a material with its own stock is named and linked', async () => {
    const project = updateMaterialSettings(buildProject([[1000]]), IPE200, {
      stockItems: OWN_STOCK,
    });
    await openScreen('setup?mode=edit', project);
    expect(screen.getByText('This profile uses its own stock instead:')).toBeOnTheScreen();
    await pressControl('IPE200');

    expect(screen.getByLabelText('Bar length 1')).toHaveDisplayValue('15000');
  });
});

describe('Stock and price', () => {
  const route = `material?material=${getMaterialKey(HEA200)}`;
  const project = buildProject([[1000], [1000, 1, HEA200]], { pricePerKg: 1 });

  test('a price applies to that material only', async () => {
    const { loadProject } = await openScreen(route, project);
    await typeText('Price', '1.4');

    const storedProject = await loadProject();
    expect(resolveMaterial(storedProject, HEA200).pricePerKg).toBe(1.4);
    expect(resolveMaterial(storedProject, IPE200).pricePerKg).toBe(1);
  });

  test('a material can return to the stock of the job', async () => {
    await openScreen(route, updateMaterialSettings(project, HEA200, { stockItems: OWN_STOCK }));
    await pressControl(/Use the job’s stock/);

    expect(screen.getByLabelText('Stock bar length')).toHaveDisplayValue('6000');
    expect(screen.getByText(/^The job’s stock/)).toBeOnTheScreen();
  });

  test('a material that is not in the project has a message', async () => {
    await openScreen(route);

    expect(screen.getByText('This profile is no longer in the project')).toBeOnTheScreen();
  });
});
