/**
 * Runs in the page, so it uses nothing from outside itself. Gives the words on the screen in
 * front, and each piece of text that is cut, spills out of its box or breaks inside a word.
 */
export function readScreen() {
  const SLACK = 1.5;
  const words: string[] = [];
  const faults = new Set<string>();

  const covered = [...document.querySelectorAll('[aria-hidden="true"]')].filter(
    (element) => element.clientHeight > innerHeight / 2,
  );
  const inFront = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !covered.some((screen) => screen.contains(element));

  function linesOf(node: Node, from = 0, to = node.textContent.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter((line) => line.width > 0);
  }

  /** Text may leave a box only along an axis that the user can scroll. */
  function escapes(line: DOMRect, element: Element) {
    const middle = (line.top + line.bottom) / 2;
    let [across, down] = [true, true];
    for (let box = element; box; box = box.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(box);
      if (display === 'inline' || display === 'contents') continue;
      across &&= !/auto|scroll/.test(overflowX);
      down &&= !/auto|scroll/.test(overflowY);
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (across && (line.left < left - SLACK || line.right > right + SLACK)) return true;
      if (down && overflowY !== 'visible' && (middle < top || middle > bottom)) return true;
    }
    return false;
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const text = node.textContent.trim();
    if (text === '' || !inFront(node.parentElement)) continue;
    words.push(text);
    // A label one pixel wide is there for screen readers only.
    if (node.parentElement.clientWidth === 1) continue;
    // A space at the end of a line hangs outside it, so each word is measured alone.
    for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\p{M}\d]+/gu)) {
      const lines = linesOf(node, index, index + word.length);
      if (lines.some((line) => escapes(line, node.parentElement))) faults.add(`clipped: ${text}`);
      if (lines.some((line) => line.top > lines[0].bottom - line.height / 2))
        faults.add(`broken word: ${word}`);
    }
  }

  const pen = document.createElement('canvas').getContext('2d');
  for (const input of document.querySelectorAll<HTMLInputElement>('input[placeholder]')) {
    if (!inFront(input)) continue;
    words.push(input.placeholder);
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    pen.font = font;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (input.value === '' && pen.measureText(input.placeholder).width > room + SLACK)
      faults.add(`clipped placeholder: ${input.placeholder}`);
  }

  for (const element of document.querySelectorAll('[aria-label]')) {
    if (inFront(element)) words.push(element.ariaLabel);
  }
  if (document.documentElement.scrollWidth > document.documentElement.clientWidth)
    faults.add('the page scrolls sideways');
  return { words, faults: [...faults] };
}
