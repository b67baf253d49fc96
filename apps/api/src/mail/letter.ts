import { BRAND, type Language } from '@tajhiz/rules';
import escapeHtml from 'escape-html';

export interface Letter {
  to: string;
  language: Language;
  subject: string;
  /** Plain text. Whatever a user typed stays text. */
  paragraphs: string[];
  /** The account that the letter concerns, so that erasure finds it while it is queued. */
  userId?: string;
  /** Keeps the demo from filing it. */
  leaveNoCopy?: true;
}

export function letterAsText({ paragraphs, language }: Letter): string {
  return [...paragraphs, BRAND[language]].join('\n\n');
}

/** Plain text has no direction, so Arabic needs this part to be laid out correctly. */
export function letterAsHtml({ paragraphs, language }: Letter): string {
  const body = paragraphs.map((text) => `<p>${escapeHtml(text).replaceAll('\n', '<br>')}</p>`);
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  return `<div lang="${language}" dir="${direction}">${body.join('')}<p><b>${BRAND[language]}</b></p></div>`;
}
