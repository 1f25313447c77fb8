import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { Asset } from 'expo-asset';

import type { OutputFile, PrintFonts, Printing } from '@/services/device/types';

import { createBlobFile } from './blobFile';

async function fetchBase64(assetModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

async function fetchFonts(): Promise<PrintFonts> {
  const [regular, medium, semibold] = await Promise.all(
    [IBMPlexSans_400Regular, IBMPlexSans_500Medium, IBMPlexSans_600SemiBold].map(fetchBase64),
  );
  return { regular, medium, semibold };
}

/** A page cannot render a PDF, so the "PDF" is its HTML, which the print dialog can save as one. */
export function createPrinting(): Printing {
  // Fetched at start-up so that printing works offline, as on the phone. `loadFonts` reports a
  // failure to its caller.
  const fonts = fetchFonts();
  fonts.catch(() => {});

  const frame = Object.assign(document.createElement('iframe'), { name: 'print', hidden: true });

  const printFile = (file: OutputFile): Promise<void> =>
    new Promise((resolve) => {
      frame.onload = () => {
        frame.contentWindow?.print();
        resolve();
      };
      // Navigating an attached frame would add an entry to the app's history.
      frame.remove();
      frame.src = file.uri;
      document.body.append(frame);
    });

  return {
    loadFonts: () => fonts,
    renderPdf: async (name, html) =>
      createBlobFile(`${name}.html`, 'text/html;charset=utf-8', html),
    printPdf: printFile,
  };
}
