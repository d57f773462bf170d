interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page and scales text as iOS does. A browser fixes `fontScale` at 1, and
 * react-native-web drops `maxFontSizeMultiplier`, so that limit is read from React's tree.
 * Returns a function that restores the original sizes.
 */
export function installTextScale(textScale: number): () => void {
  const originalStyles = new Map<HTMLElement, { fontSize: string; lineHeight: string }>();

  const scaleNewElements = (): void => {
    const elements = Array.from(
      document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ).filter((element) => !originalStyles.has(element));

    // All sizes are read before any is written, because nested text inherits its size.
    const measurements = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const parent = element.parentElement?.closest('[dir="auto"]');
      const isInherited = parent && getComputedStyle(parent).fontSize === fontSize;
      return { element, fontSize, lineHeight, isInherited };
    });

    for (const { element, fontSize, lineHeight, isInherited } of measurements) {
      const { style } = element;
      originalStyles.set(element, { fontSize: style.fontSize, lineHeight: style.lineHeight });
      if (isInherited) continue;

      let maxScale: number | undefined;
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
        Fiber | null | undefined;
      for (; fiber && maxScale === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }

      const scale = Math.min(textScale, maxScale ?? textScale);
      style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  };

  const observer = new MutationObserver(scaleNewElements);
  observer.observe(document, { childList: true, subtree: true });
  scaleNewElements();
  return () => {
    observer.disconnect();
    for (const [element, style] of originalStyles) Object.assign(element.style, style);
  };
}
