import type { Page } from '@playwright/test';

/** Finds words that are cut off by the screen's edge or a container, or split across two lines. */
export function findClippedWords(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"]:visible').evaluateAll((textElements: HTMLElement[]) => {
    const listWordRanges = (element: HTMLElement): Range[] => {
      const ranges: Range[] = [];
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        for (const match of (node.textContent ?? '').matchAll(/[^\s–-]+/g)) {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          ranges.push(range);
        }
      }
      return ranges;
    };

    const isCutOff = (word: DOMRect, element: HTMLElement): boolean => {
      const centerY = word.top + word.height / 2;
      for (let box: HTMLElement | null = element; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        if (overflowX === 'auto') return false;
        if (overflowY === 'visible') continue;
        const { left, right, top, bottom } = box.getBoundingClientRect();
        if (word.left < left - 1 || word.right > right + 1) return true;
        if (overflowY === 'auto') return false;
        if (centerY < top || centerY > bottom) return true;
      }
      return false;
    };

    return textElements.flatMap((element) =>
      listWordRanges(element)
        .filter((range) => {
          const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
          return lineTops.size > 1 || isCutOff(range.getBoundingClientRect(), element);
        })
        .map((range) => `"${range.toString()}" in "${element.innerText}"`),
    );
  });
}
