import {type ComponentRef, type RefObject, useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent, ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {clampNumber} from '../../utils/numbers';

/** A row and a shelf title, so that the slot just counted still shows how many to add. */
const PREVIOUS_ROW_HEIGHT = 100;

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

interface RowScroll {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  contentRef: ViewRef;
  rowRef: ViewRef;
  onLayout: (event: LayoutChangeEvent) => void;
  onContentSizeChange: (width: number, height: number) => void;
}

/** Keeps the row with `rowRef` in view when `rowKey` or the list's size changes. */
export function useScrollToRow(rowKey: string | undefined): RowScroll {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef: ViewRef = useRef(null);
  const rowRef: ViewRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (!contentRef.current || viewportHeight === 0) {
      return;
    }
    rowRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const freeHeight = Math.max(viewportHeight - height, 0);
      const heightAbove = clampNumber(freeHeight / 2, PREVIOUS_ROW_HEIGHT, freeHeight);
      const y = clampNumber(top - heightAbove, 0, contentHeight);
      scrollRef.current?.scrollTo({y, animated: !isMotionReduced});
    });
  }, [rowKey, contentHeight, isMotionReduced, viewportHeight]);

  return {
    scrollRef,
    contentRef,
    rowRef,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
}
