import { readFileSync } from 'node:fs';

import type { PrintFonts } from '@/services/device/types';

function readFont(style: string): string {
  const fontPath = `@expo-google-fonts/ibm-plex-sans/${style}/IBMPlexSans_${style}.ttf`;
  return readFileSync(require.resolve(fontPath), 'base64');
}

export function readPrintFonts(): PrintFonts {
  return {
    regular: readFont('400Regular'),
    medium: readFont('500Medium'),
    semibold: readFont('600SemiBold'),
  };
}
