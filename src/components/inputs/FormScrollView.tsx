import { useCallback, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useForm } from './formContext';

/** Scrolls so that the active field and its message stay visible as the keys and result resize. */
export function FormScrollView({
  bottomInset,
  children,
}: PropsWithChildren<{ bottomInset: number }>): ReactElement {
  const { actions, activeFieldId } = useForm();
  const { isReducedMotion } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealActiveField = useCallback(() => {
    if (activeFieldId === undefined || !contentRef.current) return;
    const container = actions.getField(activeFieldId)?.containerRef.current;
    container?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.sm - viewport.height;
      const maxOffset = top - spacing.sm;
      const offset = Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.offset)));
      if (offset !== viewport.offset)
        scrollRef.current?.scrollTo({ y: offset, animated: !isReducedMotion });
    });
  }, [actions, activeFieldId, isReducedMotion]);

  useEffect(revealActiveField, [revealActiveField]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealActiveField();
      }}
      onContentSizeChange={revealActiveField}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
