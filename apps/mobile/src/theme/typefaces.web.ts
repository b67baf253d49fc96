/** A browser fetches a face only when it draws with it, as a WOFF2 file that holds one script. */
import display600 from '@fontsource/fraunces/files/fraunces-latin-600-italic.woff2';
import arabic400 from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-400-normal.woff2';
import arabic600 from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-600-normal.woff2';
import arabicLatin400 from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-400-normal.woff2';
import arabicLatin600 from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-600-normal.woff2';
import ranges from '@fontsource/ibm-plex-sans-arabic/unicode.json';
import sans400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import sans500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import sans600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import mono400 from '@fontsource/jetbrains-mono/files/jetbrains-mono-latin-400-normal.woff2';
import mono700 from '@fontsource/jetbrains-mono/files/jetbrains-mono-latin-700-normal.woff2';

function declareFaces(unicodeRange: string, addresses: Record<string, string>): void {
  for (const [family, address] of Object.entries(addresses)) {
    document.fonts.add(
      new FontFace(family, `url("${address}")`, { display: 'swap', unicodeRange }),
    );
  }
}

declareFaces(ranges.latin, { sans400, sans500, sans600, mono400, mono700, display600 });
declareFaces(ranges.latin, { arabic400: arabicLatin400, arabic600: arabicLatin600 });
declareFaces(ranges.arabic, { arabic400, arabic600 });

/** A browser draws at once, and swaps the faces in as they arrive. */
export function useTypefacesReady(): boolean {
  return true;
}
