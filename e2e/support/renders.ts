/** Counts renders from outside, through the hook that React offers its developer tools. */
import type { Page } from '@playwright/test';

export interface Renders {
  /** How many times a component's function ran, the libraries' included. */
  components: number;
  /** The rows in which something rendered. */
  rows: number;
  /** The renders of a component that holds several rows, such as the list or its screen. */
  lists: number;
}

interface Fiber {
  tag: number;
  flags: number;
  stateNode: unknown;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
  return: Fiber | null;
}

declare global {
  interface Window {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: object;
    /** Starts a count, and returns the function that ends it. */
    countRenders: () => () => Renders;
  }
}

/** Runs in the page, so it uses nothing from outside itself. */
function installHook(): void {
  const ROW = '[data-testid=product-card], [data-testid=listing-card], [data-testid=cart-line]';
  // React's own numbers for a function, class, forwardRef and simple memo, and for "has rendered".
  const COMPONENT_TAGS = [0, 1, 11, 15];
  const PERFORMED_WORK = 1;
  let count: { components: number; rows: Set<Element>; lists: number } | null = null;

  function childrenOf(fiber: Fiber): Fiber[] {
    const children = [];
    for (let child = fiber.child; child; child = child.sibling) children.push(child);
    return children;
  }

  function elementsOf(fiber: Fiber): Element[] {
    if (fiber.stateNode instanceof Element) return [fiber.stateNode];
    return childrenOf(fiber).flatMap(elementsOf);
  }

  function visit(fiber: Fiber, row: Element | null): void {
    if (!count) return;
    if (COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK) {
      const held = elementsOf(fiber).flatMap((element) =>
        element.matches(ROW) ? [element] : [...element.querySelectorAll(ROW)],
      );
      const own = row ?? held[0];
      count.components++;
      if (held.length > 1) count.lists++;
      else if (own) count.rows.add(own);
    }
    // React shares the children of a subtree in which nothing happened.
    if (fiber.child === fiber.alternate?.child) return;
    const node = fiber.stateNode;
    const inner = node instanceof Element && node.matches(ROW) ? node : row;
    for (const child of childrenOf(fiber)) visit(child, inner);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_: number, root: { current: Fiber }) => visit(root.current, null),
  };
  window.countRenders = () => {
    const started = (count = { components: 0, rows: new Set(), lists: 0 });
    return () => {
      count = null;
      return { ...started, rows: started.rows.size };
    };
  };
}

/** Call it before the app loads. */
export async function watchRenders(page: Page): Promise<void> {
  // tsx names functions through a helper, which does not travel with their text.
  await page.addInitScript('globalThis.__name = (named) => named');
  await page.addInitScript(installHook);
}

export async function rendersDuring(page: Page, work: () => Promise<unknown>): Promise<Renders> {
  const endCount = await page.evaluateHandle(() => window.countRenders());
  await work();
  return endCount.evaluate((end) => end());
}
