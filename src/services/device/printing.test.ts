import { printAsync, printToFileAsync } from 'expo-print';

import { createCodedError } from '../../../dev/testing/codedError';
import { addFile, File, resetDisk } from '../../../dev/testing/fakeFileSystem';

import { printing } from './printing';

jest.mock('@expo-google-fonts/ibm-plex-sans/400Regular', () => ({ IBMPlexSans_400Regular: 400 }));
jest.mock('@expo-google-fonts/ibm-plex-sans/500Medium', () => ({ IBMPlexSans_500Medium: 500 }));
jest.mock('@expo-google-fonts/ibm-plex-sans/600SemiBold', () => ({ IBMPlexSans_600SemiBold: 600 }));
jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async (assetModule) => [{ localUri: `file:///fonts/${assetModule}.ttf` }] },
}));
jest.mock('expo-file-system', () => jest.requireActual('../../../dev/testing/fakeFileSystem'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const RENDERED_URI = 'file:///cache/Print/5f0c.pdf';
const PDF_FILE = { uri: 'file:///cache/Gate.pdf', name: 'Gate.pdf', mimeType: 'application/pdf' };

beforeEach(() => {
  jest.resetAllMocks();
  resetDisk();
  addFile(RENDERED_URI, '%PDF');
  printToFileAsync.mockResolvedValue({ uri: RENDERED_URI });
});

test('loads each font weight as base64', async () => {
  for (const weight of ['400', '500', '600']) addFile(`file:///fonts/${weight}.ttf`, weight);

  expect(await printing.loadFonts()).toEqual({
    regular: btoa('400'),
    medium: btoa('500'),
    semibold: btoa('600'),
  });
});

test.each([
  ['portrait', 595, 842],
  ['landscape', 842, 595],
])('renders %s A4 with no margin and no text scaling', async (orientation, width, height) => {
  await printing.renderPdf('Gate.pdf', '<p>Gate</p>', orientation);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Gate</p>',
    width,
    height,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('stores the PDF under the requested name', async () => {
  const { uri } = await printing.renderPdf('Gate.pdf', '<p>Gate</p>', 'portrait');

  expect(new File(uri).name).toBe('Gate.pdf');
  expect(new File(uri).textSync()).toBe('%PDF');
});

test('prints the rendered file, so that the dialog cannot change its layout', async () => {
  await printing.printPdf(PDF_FILE, 'landscape');

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_FILE.uri, orientation: 'landscape' });
});

test('resolves when the print dialog is dismissed on iOS', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printing.printPdf(PDF_FILE, 'portrait')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(printing.printPdf(PDF_FILE, 'portrait')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
