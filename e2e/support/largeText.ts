import type { Page } from '@playwright/test';

/** Does what a phone's 200% text setting does: type grows, and icons and boxes do not. */
export async function doubleTextSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    const sized = [...document.body.querySelectorAll<HTMLElement>('*')]
      .filter(element => !/^\p{Private_Use}$/u.test(element.textContent))
      .map(element => ({
        element,
        size: parseFloat(getComputedStyle(element).fontSize),
      }));
    for (const { element, size } of sized)
      element.style.fontSize = `${size * 2}px`;
  });
}

/** Text that a box or the screen's edge cuts off, with no way to scroll to it. */
export function clippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const SLACK = 2;
    const clipped: string[] = [];
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (texts.nextNode()) {
      const { parentElement, textContent } = texts.currentNode;
      if (
        !textContent?.trim() ||
        !parentElement?.checkVisibility({ visibilityProperty: true })
      )
        continue;
      if (parentElement.closest('[aria-hidden=true], [inert], option'))
        continue;

      // Word by word, since a space may hang past the end of its line.
      const words = [...textContent.matchAll(/\S+/g)].map(
        ({ 0: word, index }) => {
          const range = document.createRange();
          range.setStart(texts.currentNode, index);
          range.setEnd(texts.currentNode, index + word.length);
          return range.getBoundingClientRect();
        },
      );
      const reachable = { x: false, y: false };
      for (
        let box: Element | null = parentElement;
        box;
        box = box.parentElement
      ) {
        const { overflowX, overflowY } = getComputedStyle(box);
        const edge = box.getBoundingClientRect();
        reachable.x ||= ['auto', 'scroll'].includes(overflowX);
        reachable.y ||= ['auto', 'scroll'].includes(overflowY);
        const cutX =
          !reachable.x &&
          overflowX !== 'visible' &&
          words.some(
            word =>
              word.left < edge.left - SLACK || word.right > edge.right + SLACK,
          );
        const cutY =
          !reachable.y &&
          overflowY !== 'visible' &&
          words.some(
            word =>
              word.top < edge.top - SLACK || word.bottom > edge.bottom + SLACK,
          );
        if (cutX || cutY) {
          clipped.push(textContent);
          break;
        }
      }
    }
    return clipped;
  });
}
