import '@fontsource/fraunces/latin-600-italic.css';
import '@fontsource/ibm-plex-sans-arabic/arabic-400.css';
import '@fontsource/inter/latin-400.css';
import '@fontsource/inter/latin-500.css';
import '@fontsource/inter/latin-600.css';
import '@fontsource/jetbrains-mono/latin-400.css';
import '@fontsource/jetbrains-mono/latin-700.css';
import { PALETTES, RADIUS, SPACE, TYPEFACES, type Palette } from '@tajhiz/look';
import './base.css';
import './controls.css';
import './desk.css';
import './table.css';

function variables(prefix: string, values: object, unit = ''): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}: ${value}${unit};`)
    .join('');
}

function colours({ tones, ...plain }: Palette): string {
  const toneRules = Object.entries(tones).map(
    ([tone, shades]) => `[data-tone=${tone}] { ${variables('tone-', shades)} }`,
  );
  return `:root { ${variables('', plain)} } ${toneRules.join('')}`;
}

/** Hands the tokens that the app uses to the style sheets, as CSS variables. */
export function applyLook(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root { ${variables('', SPACE, 'px')} ${variables('radius-', RADIUS, 'px')} ${variables('face-', TYPEFACES)} }
    ${colours(PALETTES.light)}
    @media (prefers-color-scheme: dark) { ${colours(PALETTES.dark)} }`);
  document.adoptedStyleSheets = [sheet];
}
