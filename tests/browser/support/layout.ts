import type { Page } from 'playwright-core';

/** Runs in the page. Doubles each text as it appears, up to the cap that its component sets. */
function doubleTexts() {
  type Fiber = {
    return?: Fiber;
    memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
  };
  const scaled = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
      if (scaled.has(text)) continue;
      scaled.add(text);
      // react-native-web ignores the caps, so they are read from React's own record of the props.
      let fiber = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
        Fiber | undefined;
      let scale = 2;
      for (let step = 0; step < 5; step += 1, fiber = fiber?.return) {
        const props = fiber?.memoizedProps;
        scale = props?.allowFontScaling === false ? 1 : (props?.maxFontSizeMultiplier ?? scale);
      }
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates a phone whose text size is 200%. Call it before the app loads. */
export async function enlargeText(page: Page) {
  await page.addInitScript(doubleTexts);
  await page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll('fontScale:1', 'fontScale:2');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}

/** Texts and controls that leave the window's sides or the boxes around them. */
export const layoutFaults = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    const SLACK = 2;
    // Word by word, since the space that ends a line may hang outside its box.
    const wordsOf = (text: Element) =>
      [...text.childNodes]
        .filter((node) => node instanceof Text)
        .flatMap((node) =>
          [...node.data.matchAll(/\S+/g)].map(({ index, 0: word }) => {
            const range = document.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return range;
          }),
        );
    function faultOf(item: Element) {
      const isText = item.matches('[dir=auto]:not(input, textarea)');
      const clamped = getComputedStyle(item).webkitLineClamp !== 'none';
      const parts = isText && !clamped ? wordsOf(item) : [item];
      return parts.map((part) => spill(item, part.getBoundingClientRect(), isText)).find(Boolean);
    }
    function spill(item: Element, box: DOMRect, isText: boolean) {
      if (box.width === 0) return;
      if (box.left < -SLACK || box.right > innerWidth + SLACK) return 'leaves the window';
      let scrolls = false;
      for (let around: Element | null = item; around; around = around.parentElement) {
        const frame = around.getBoundingClientRect();
        const style = getComputedStyle(around);
        if (style.display === 'contents') continue;
        scrolls ||= style.overflowY === 'auto' || style.overflowY === 'scroll';
        const drawn = style.overflowX !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
        if ((isText || drawn) && (box.left < frame.left - SLACK || box.right > frame.right + SLACK))
          return 'is too wide';
        if (drawn && !scrolls && (box.top < frame.top - SLACK || box.bottom > frame.bottom + SLACK))
          return 'is too tall';
        if (style.position === 'fixed') return;
      }
    }
    const layer = document.querySelector('[role=dialog]') ?? document;
    return [...layer.querySelectorAll('[dir=auto], input, button, [role=radio], [role=tab]')]
      .filter((item) => item.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      .flatMap((item) => {
        const fault = faultOf(item);
        return fault ? [`"${(item.ariaLabel ?? item.textContent)?.slice(0, 30)}" ${fault}`] : [];
      });
  });
