/** The page frame and parts of every PDF. A handler reaches them only through `printPdf`. */
import { Document, Page, renderToBuffer, Text, View } from '@react-pdf/renderer';
import { PALETTES } from '@tajhiz/look';
import { BRAND, hasArabicLetters, withoutDirectionMarks, type Language } from '@tajhiz/rules';
import { createContext, useContext, type ComponentProps, type ReactNode } from 'react';
import type { Typeface } from '../typefaces';
import { registerFonts } from './fonts';

registerFonts();

export const INKS = PALETTES.light;
type BoxStyle = Exclude<ComponentProps<typeof View>['style'], unknown[] | undefined>;

const VOICES = {
  title: { face: 'display', size: 20, bold: true },
  heading: { face: 'monoBold', size: 8, bold: true, ink: INKS.accentInk, capitals: true },
  body: { face: 'sans', size: 9.5 },
  strong: { face: 'sansBold', size: 9.5, bold: true },
  small: { face: 'sans', size: 8, ink: INKS.inkFaint },
  figure: { face: 'monoBold', size: 9.5, bold: true },
  code: { face: 'mono', size: 9, ink: INKS.inkSoft },
} satisfies Record<string, Voice>;

interface Voice {
  face: Typeface;
  size: number;
  bold?: boolean;
  ink?: string;
  capitals?: boolean;
}

const RightToLeft = createContext(false);

/** The fonts draw a glyph for an isolate. The older direction marks keep the same order unseen. */
function withoutIsolates(text: string): string {
  return text.replaceAll('\u2066', '\u200e').replaceAll('\u2069', '\u200e\u200f');
}

interface WordsProps {
  children: string;
  voice?: keyof typeof VOICES;
  ink?: string;
  align?: 'start' | 'end';
  style?: BoxStyle;
}

/** Text in the face and direction of its own script, whatever the page's language. */
export function Words({
  children,
  voice = 'body',
  ink,
  align = 'start',
  style,
}: WordsProps): ReactNode {
  const { face, size, bold, capitals, ink: usualInk = INKS.ink }: Voice = VOICES[voice];
  const arabic = hasArabicLetters(children);
  const arabicFace = bold ? 'arabicBold' : 'arabic';
  return (
    <Text
      style={{
        fontFamily: arabic ? [arabicFace, 'sans'] : [face, 'sans'],
        fontSize: size,
        lineHeight: arabic ? 1.55 : 1.35,
        color: ink ?? usualInk,
        direction: arabic ? 'rtl' : 'ltr',
        textAlign: (align === 'start') === useContext(RightToLeft) ? 'right' : 'left',
        ...(capitals && !arabic && { textTransform: 'uppercase', letterSpacing: 0.6 }),
        ...style,
      }}
    >
      {arabic ? withoutIsolates(children) : withoutDirectionMarks(children)}
    </Text>
  );
}

/** Its children run from the start of the line. It never splits across pages. */
export function Across({ children, style }: { children: ReactNode; style?: BoxStyle }): ReactNode {
  const flexDirection = useContext(RightToLeft) ? 'row-reverse' : 'row';
  return (
    <View wrap={false} style={{ flexDirection, gap: 12, ...style }}>
      {children}
    </View>
  );
}

export function Heading({ children }: { children: string }): ReactNode {
  const rule = { borderBottomWidth: 0.75, borderColor: INKS.line, paddingBottom: 3 };
  return (
    <View minPresenceAhead={40} style={{ ...rule, marginTop: 14 }}>
      <Words voice="heading">{children}</Words>
    </View>
  );
}

export const RULED: BoxStyle = {
  borderBottomWidth: 0.5,
  borderColor: INKS.hairline,
  paddingVertical: 3.5,
};

interface Paper {
  language: Language;
  /** What kind of paper it is, at the head of every page. */
  kind: string;
  /** For the file's properties. */
  title: string;
  footer: string;
  issuedAt: Date;
  content: ReactNode;
}

export function renderPaper({
  language,
  kind,
  title,
  footer,
  issuedAt,
  content,
}: Paper): Promise<Uint8Array> {
  const flexDirection = language === 'ar' ? 'row-reverse' : 'row';
  const edge = { position: 'absolute', left: 44, right: 44, flexDirection, gap: 16 } as const;
  const head = { top: 30, paddingBottom: 6, borderBottomWidth: 1.5, borderColor: INKS.accent };
  return renderToBuffer(
    <Document title={title} language={language} creator={BRAND.fr} creationDate={issuedAt}>
      <Page size="A4" style={{ paddingHorizontal: 44, paddingTop: 84, paddingBottom: 64 }}>
        <RightToLeft value={language === 'ar'}>
          <View
            fixed
            style={{ ...edge, ...head, justifyContent: 'space-between', alignItems: 'center' }}
          >
            <Words voice="title">{BRAND[language]}</Words>
            <Words voice="heading">{kind}</Words>
          </View>
          {content}
          <View fixed style={{ ...edge, top: 792, justifyContent: 'space-between' }}>
            <Words voice="small" style={{ width: 465 }}>
              {footer}
            </Words>
            <Text
              style={{ fontFamily: 'mono', fontSize: 8, color: INKS.inkFaint }}
              render={({ pageNumber, totalPages }) => `${pageNumber}/${totalPages}`}
            />
          </View>
        </RightToLeft>
      </Page>
    </Document>,
  );
}
