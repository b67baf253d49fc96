import { PALETTES, type Palette } from '@tajhiz/look';
import { BRAND, type Language } from '@tajhiz/rules';
import escapeHtml from 'escape-html';
import type { Typeface } from '../typefaces';
import { deletionWords } from './deletionWords';
import { noticeWords } from './noticeWords';

export const NOTICE_PATH = '/privacy';
export const DELETION_PATH = '/delete-account';

const OTHER_LANGUAGE = { fr: ['ar', 'العربية'], ar: ['fr', 'Français'] } as const;

function colours(palette: Palette): string {
  return `:root{--page:${palette.page};--card:${palette.card};--line:${palette.line};
--field:${palette.inputBorder};--ink:${palette.ink};--soft:${palette.inkSoft};--accent:${palette.accent};
--on-accent:${palette.onAccent};--link:${palette.accentInk};--danger:${palette.tones.danger.ink}}`;
}

/** A browser fetches only the faces that the page's text needs. */
export const PAGE_FONTS = {
  sans: 'font-family:Body',
  sansBold: 'font-family:Body;font-weight:600',
  display: 'font-family:Display;font-weight:600;font-style:italic',
  arabic: 'font-family:Arabic',
  arabicBold: 'font-family:Arabic;font-weight:600',
} satisfies Partial<Record<Typeface, string>>;

export function fontPath(face: string): string {
  return `/fonts/${face}.ttf`;
}

const FONT_RULES = Object.entries(PAGE_FONTS).map(
  ([face, traits]) => `@font-face{${traits};font-display:swap;src:url(${fontPath(face)})}`,
);

const STYLE = `${FONT_RULES.join('')}
${colours(PALETTES.light)}
@media (prefers-color-scheme:dark){${colours(PALETTES.dark)}}
*{box-sizing:border-box}
body{max-width:40rem;margin:auto;padding:.5rem 1.25rem 2rem;background:var(--page);color:var(--soft);
font:1rem/1.6 Body,sans-serif;overflow-wrap:anywhere}
:lang(ar) body{font-family:Arabic,sans-serif}
header,footer{display:flex;flex-wrap:wrap;justify-content:space-between;align-items:center;gap:0 1rem}
header{border-bottom:2px solid var(--ink)}
footer{margin-top:2rem;border-top:1px dashed var(--line)}
header a,footer a{padding:.75rem 0}
header b,h1,h2{color:var(--ink);font-weight:600;line-height:1.25}
:lang(fr) :is(header b,h1,h2){font-family:Display,serif;font-style:italic}
header b{font-size:1.4rem}h1{font-size:1.75rem}h2{margin:1.75rem 0 .5rem;font-size:1.2rem}
ul{margin:0;padding-inline-start:1.25rem}li{margin:.4rem 0}a{color:var(--link)}
form{margin:1.5rem 0 .5rem;padding:1rem;background:var(--card);border:1px solid var(--line);border-radius:6px}
label{display:block;margin-bottom:.25rem;color:var(--ink);font-weight:600}
input,button{width:100%;min-height:3rem;padding:0 .75rem;border-radius:6px;font:inherit}
input{border:1px solid var(--field);background:var(--card);color:var(--ink)}
button{margin-top:1rem;border:0;background:var(--accent);color:var(--on-accent);font-weight:600;cursor:pointer}
button:active{opacity:.8}
[role=alert]{margin:.5rem 0 0;color:var(--danger)}`;

export function linkTo(path: string, language: Language, text: string): string {
  return `<a href="${path}?lang=${language}">${escapeHtml(text)}</a>`;
}

export function listSection({ title, points }: { title: string; points: string[] }): string {
  const items = points.map((point) => `<li>${escapeHtml(point)}</li>`).join('');
  return `<h2>${escapeHtml(title)}</h2><ul>${items}</ul>`;
}

/** A whole page with no script, and nothing from another server. `content` is HTML. */
export function publicPage(
  path: string,
  language: Language,
  title: string,
  content: string,
): string {
  const [other, otherName] = OTHER_LANGUAGE[language];
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)} · ${BRAND[language]}</title><style>${STYLE}</style></head>
<body>
<header><b>${BRAND[language]}</b><a href="${path}?lang=${other}" lang="${other}">${otherName}</a></header>
<main><h1>${escapeHtml(title)}</h1>${content}</main>
<footer>${linkTo(NOTICE_PATH, language, noticeWords(language).title)}
${linkTo(DELETION_PATH, language, deletionWords(language).title)}</footer>
</body></html>`;
}
