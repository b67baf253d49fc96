import { BRAND, type Language } from '@tajhiz/rules';
import escapeHtml from 'escape-html';
import { senderOf, type Settings } from '../settings';
import { DELETION_WORDS } from './deletionWords';
import { DELETION_PATH, linkTo, listSection, NOTICE_PATH, publicPage } from './layout';
import { NOTICE_WORDS } from './noticeWords';

export type Problem = keyof (typeof DELETION_WORDS)[Language]['problems'];

/** Where someone stands on the deletion page. */
interface DeletionStep {
  asks: 'email' | 'code';
  email: string;
  problem?: Problem;
}

function consequences(language: Language): string {
  return DELETION_WORDS[language].consequences.map(listSection).join('');
}

export function noticePage(settings: Settings, language: Language): string {
  const words = NOTICE_WORDS[language];
  const name = escapeHtml(settings.OPERATOR_NAME ?? BRAND[language]);
  const contact = escapeHtml(settings.OPERATOR_CONTACT ?? senderOf(settings));
  const deletion = listSection({
    title: words.deletion,
    points: DELETION_WORDS[language].consequences.map(
      ({ title, points }) => `${title}. ${points.join(' ')}`,
    ),
  });
  return publicPage(
    NOTICE_PATH,
    language,
    words.title,
    `<p>${words.intro}</p>
<p>${words.operator} <bdi>${name}</bdi><br>${words.contact} <bdi>${contact}</bdi></p>
${words.sections.map(listSection).join('')}${deletion}`,
  );
}

export function deletionPage(language: Language, { asks, email, problem }: DeletionStep): string {
  const words = DELETION_WORDS[language];
  const address = escapeHtml(email);
  const form = (attributes: string, button: string, hidden = ''): string =>
    `<form method="post" action="${DELETION_PATH}?lang=${language}">${hidden}
<label for="field">${words[asks]}</label>
<input id="field" name="${asks}" dir="ltr" required ${attributes}${problem ? ' aria-describedby="problem"' : ''}>
${problem ? `<p id="problem" role="alert">${words.problems[problem]}</p>` : ''}
<button>${button}</button></form>`;
  const step =
    asks === 'email'
      ? `<p>${words.intro}</p>${form(`type="email" autocomplete="email" value="${address}"`, words.sendCode)}`
      : `<p>${words.codeSent} <bdi>${address}</bdi>.</p>
${form('inputmode="numeric" autocomplete="one-time-code"', words.confirm, `<input type="hidden" name="email" value="${address}">`)}
<p>${linkTo(DELETION_PATH, language, words.startAgain)}</p>`;
  return publicPage(DELETION_PATH, language, words.title, step + consequences(language));
}

export function deletionReceivedPage(language: Language): string {
  const { doneTitle, done } = DELETION_WORDS[language];
  return publicPage(DELETION_PATH, language, doneTitle, `<p>${done}</p>${consequences(language)}`);
}
