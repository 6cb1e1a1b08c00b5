import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type Ref, useEffect, useEffectEvent, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useDetailLayout } from "@/components/detail/useDetailLayout";

import type { MenuRow } from "./menuRows";
import { SECTION_TABS_HEIGHT } from "./SectionTabs";

// Scroll offsets are rounded to device pixels.
const OFFSET_TOLERANCE = 2;

interface MenuScroll {
  listProps: Pick<FlashListProps<MenuRow>, "onLoad" | "onScroll" | "onScrollBeginDrag"> & {
    ref: Ref<FlashListRef<MenuRow>>;
  };
  isCollapsed: boolean;
  areTabsPinned: boolean;
  sectionIndex: number;
  scrollToSection: (sectionIndex: number) => void;
}

/** Ties the list's scroll position to the top bar and the section tabs, and scrolls to `menuItemId` once it loads. */
export function useMenuScroll(rows: MenuRow[], heroHeight: number, menuItemId: string | undefined): MenuScroll {
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const requestedSectionRef = useRef<number | null>(null);
  const isMotionReduced = useReducedMotion();
  const pinnedHeight = useDetailLayout().topBarHeight + SECTION_TABS_HEIGHT;
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const [sectionIndex, setSectionIndex] = useState(0);
  const sectionStarts = rows.flatMap((row, rowIndex) => (row.isSectionStart ? [rowIndex] : []));
  const targetRowIndex = rows.findIndex((row) => row.menuItem.id === menuItemId);
  const isTargetReady = isListLoaded && targetRowIndex !== -1;

  function scrollToRow(rowIndex: number, animated: boolean): void {
    const requestedSection = sectionStarts.filter((start) => start <= rowIndex).length - 1;
    requestedSectionRef.current = requestedSection;
    setSectionIndex(requestedSection);
    void listRef.current?.scrollToIndex({ index: rowIndex, viewOffset: -pinnedHeight, animated });
  }

  const scrollToTarget = useEffectEvent(() => scrollToRow(targetRowIndex, false));
  useEffect(() => {
    if (!isTargetReady) return;
    // The scroll view gets its content size one frame after the rows are measured.
    const frame = requestAnimationFrame(() => scrollToTarget());
    return () => cancelAnimationFrame(frame);
  }, [isTargetReady, menuItemId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    if (!list) return;
    const offset = nativeEvent.contentOffset.y + OFFSET_TOLERANCE;
    const menuOffset = offset + pinnedHeight - list.getFirstItemOffset();
    const isAtEnd = offset + nativeEvent.layoutMeasurement.height >= nativeEvent.contentSize.height;
    const passedCount = sectionStarts.filter((start) => (list.getLayout(start)?.y ?? Infinity) <= menuOffset).length;
    // The last sections can be too short to reach the tabs.
    const minimumIndex = isAtEnd ? (requestedSectionRef.current ?? sectionStarts.length - 1) : 0;

    setIsCollapsed(offset > heroHeight);
    setAreTabsPinned(menuOffset >= 0);
    setSectionIndex(Math.max(passedCount - 1, minimumIndex, 0));
  }

  return {
    listProps: {
      ref: listRef,
      onLoad: () => setIsListLoaded(true),
      onScroll: handleScroll,
      onScrollBeginDrag() {
        requestedSectionRef.current = null;
      },
    },
    isCollapsed,
    areTabsPinned,
    sectionIndex,
    scrollToSection: (index) => scrollToRow(sectionStarts[index] ?? 0, !isMotionReduced),
  };
}
