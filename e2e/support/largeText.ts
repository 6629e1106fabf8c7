interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/**
 * Runs in the page, and scales each text element as a phone does: by `fontScale`, up to its `maxFontSizeMultiplier`.
 * react-native-web drops that prop, so it is read from the React component that rendered the element.
 */
export function scaleText(fontScale: number): void {
  function getMultiplier(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleNewElements(): void {
    const selector = ':is([dir="auto"], input, textarea):not([data-scaled])';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const multiplier = getMultiplier(element);
      // Nested text is a span, which has its own font size.
      for (const target of [element, ...element.querySelectorAll('span')]) {
        const { fontSize, lineHeight } = getComputedStyle(target);
        target.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
        target.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      }
      element.dataset.scaled = 'true';
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
