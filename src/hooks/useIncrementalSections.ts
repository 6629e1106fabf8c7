import { useDeferredValue, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SPACING } from '../styles/metrics';

/** More than a scroll view's bottom padding, so that a screen reader scrolls to reach the last element. */
const MIN_OVERFLOW = SPACING.xxl;

interface IncrementalSections<Section> {
  renderedSections: Section[];
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'>;
}

/**
 * Renders the `sections` that end a scroll view at low priority: the first one, as many more as fill the viewport,
 * and the rest once the user scrolls.
 */
export function useIncrementalSections<Section>(sections: readonly Section[]): IncrementalSections<Section> {
  const [requestedCount, setRequestedCount] = useState(1);
  const renderedCount = useDeferredValue(requestedCount, 0);
  const heightsRef = useRef({ viewport: 0, content: Infinity });

  function fillViewport(heights: Partial<typeof heightsRef.current>): void {
    const { viewport, content } = Object.assign(heightsRef.current, heights);
    if (content < viewport + MIN_OVERFLOW) setRequestedCount((count) => Math.max(count, renderedCount + 1));
  }

  return {
    renderedSections: sections.slice(0, renderedCount),
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => fillViewport({ viewport: nativeEvent.layout.height }),
      onContentSizeChange: (_, height) => fillViewport({ content: height }),
      onScroll: () => setRequestedCount(sections.length),
    },
  };
}
