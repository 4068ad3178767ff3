import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ViewProps } from 'react-native';

import { FOCUSED_FIELD_MARGIN } from '@/theme/metrics';

/** Scrolls the focused field into view after the keyboard has made the sheet shorter. */
export function SheetScrollView(contentProps: ViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    function revealFocusedField(): void {
      if (!contentRef.current) return;
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = top + height + FOCUSED_FIELD_MARGIN - viewportHeightRef.current;
        scrollRef.current?.scrollTo({ y: Math.max(0, offset) });
      });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => (viewportHeightRef.current = event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} {...contentProps} />
    </ScrollView>
  );
}
