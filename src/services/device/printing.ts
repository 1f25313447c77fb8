import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { allocateCacheFile } from './cacheFile';
import { ignoreErrorCodes } from './nativeErrors';
import type { PageOrientation, Printing } from './types';

// In points. The default page is US Letter, and `printToFileAsync` takes no orientation.
const A4_PAGE_SIZES: Record<PageOrientation, { width: number; height: number }> = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};

const IOS_DISMISSAL_CODE = 'ERR_PRINT_INCOMPLETE';

async function readAssetBase64(assetModule: number): Promise<string> {
  const [{ localUri, name }] = await Asset.loadAsync(assetModule);
  if (localUri === null) throw new Error(`Asset ${name} has no localUri after loading.`);
  return new File(localUri).base64();
}

export const printing: Printing = {
  loadFonts: async () => ({
    regular: await readAssetBase64(IBMPlexSans_400Regular),
    medium: await readAssetBase64(IBMPlexSans_500Medium),
    semibold: await readAssetBase64(IBMPlexSans_600SemiBold),
  }),

  async renderPdf(name, html, orientation) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_PAGE_SIZES[orientation],
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android's WebView otherwise scales text by the system's font size.
      textZoom: 100,
    });
    // expo-print gives the file a random name, which the share sheet would show.
    const file = allocateCacheFile(name);
    await new File(uri).move(file);
    return { uri: file.uri, name: file.name, mimeType: 'application/pdf' };
  },

  async printPdf({ uri }, orientation) {
    await ignoreErrorCodes(printAsync({ uri, orientation }), [IOS_DISMISSAL_CODE]);
  },
};
