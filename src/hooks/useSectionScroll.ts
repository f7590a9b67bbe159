import { type RefObject, useCallback, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";

import { SPACE } from "../theme/metrics";

/** A section becomes current when its top comes this close to the top of the viewport, in dp. */
const ACTIVATION_DISTANCE = 96;

interface SectionScroll {
  scrollRef: RefObject<ScrollView | null>;
  currentSectionId: string | undefined;
  setSectionOffset(sectionId: string, offset: number): void;
  scrollToSection(sectionId: string): void;
  scrollToTop(): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Tracks which of `sectionIds` is in view, and jumps between them. */
export function useSectionScroll(sectionIds: readonly string[]): SectionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<string, number>());
  // A jump near the end stops short of its section, so its scroll event must not select another.
  const isJumpingRef = useRef(false);
  const [currentSectionId, setCurrentSectionId] = useState(sectionIds[0]);

  const scrollToTop = useCallback(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), []);

  return {
    scrollRef,
    currentSectionId,
    scrollToTop,

    setSectionOffset(sectionId, offset) {
      offsetsRef.current.set(sectionId, offset - SPACE.sm);
    },

    scrollToSection(sectionId) {
      isJumpingRef.current = true;
      setCurrentSectionId(sectionId);
      scrollRef.current?.scrollTo({ y: offsetsRef.current.get(sectionId), animated: false });
    },

    handleScroll({ nativeEvent }) {
      if (isJumpingRef.current) {
        isJumpingRef.current = false;
        return;
      }
      const limit = nativeEvent.contentOffset.y + ACTIVATION_DISTANCE;
      const passedIds = sectionIds.filter((id) => (offsetsRef.current.get(id) ?? 0) <= limit);
      setCurrentSectionId(passedIds[passedIds.length - 1] ?? sectionIds[0]);
    },
  };
}
