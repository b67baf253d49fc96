import { BRAND, type Language } from '@tajhiz/rules';
import escapeHtml from 'escape-html';
import { senderOf, type Settings } from '../settings';
import { deletionWords, type Problem } from './deletionWords';
import { DELETION_PATH, linkTo, listSection, NOTICE_PATH, publicPage } from './layout';
import { noticeWords } from './noticeWords';

/** Where someone stands on the deletion page. */
interface DeletionStep {
  asks: 'email' | 'code';
  email: string;
  problem?: Problem;
}

function consequences(language: Language): string {
  return deletionWords(language).consequences.map(listSection).join('');
}

export function noticePage(settings: Settings, language: Language): string {
  const words = noticeWords(language);
  const name = escapeHtml(settings.OPERATOR_NAME ?? BRAND[language]);
  const contact = escapeHtml(settings.OPERATOR_CONTACT ?? senderOf(settings));
  const deletion = listSection({
    title: words.deletion,
    points: deletionWords(language).consequences.map(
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
  const words = deletionWords(language);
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
  const { doneTitle, done } = deletionWords(language);
  return publicPage(DELETION_PATH, language, doneTitle, `<p>${done}</p>${consequences(language)}`);
}
