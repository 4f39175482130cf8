import { useRef } from 'react';

/**
 * Scrolls a Screen to one of its sections by name. `contentRef` goes on the view that wraps the
 * scroll content, and `createSectionRef(name)` on each section.
 */
export function useSectionScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const sectionsRef = useRef({});
  return {
    scrollRef,
    contentRef,
    createSectionRef: (name) => (view) => {
      sectionsRef.current[name] = view;
    },
    scrollToSection(name) {
      sectionsRef.current[name]?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y }),
      );
    },
  };
}
