import { useRef } from 'react';
import { ScrollView } from 'react-native';

const LABEL_ROOM = 30;
const HINT_AND_BUTTON_ROOM = 140;

/** Scrolls its focused field back into view when the keyboard takes its room, as iOS does not. */
export function FieldScroll(props) {
  const scroll = useRef(null);
  const focused = useRef(null);
  const last = useRef({ height: 0, offset: 0 });

  function reveal({ nativeEvent: { layout } }) {
    const shrank = layout.height < last.current.height;
    last.current.height = layout.height;
    if (!shrank) return;
    focused.current?.measureLayout(scroll.current.getInnerViewRef(), (x, top, width, height) => {
      const y = Math.min(top + height + HINT_AND_BUTTON_ROOM - layout.height, top - LABEL_ROOM);
      if (y > last.current.offset) scroll.current.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      // Without it, a screen that holds no control could not be scrolled from a keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (last.current.offset = nativeEvent.contentOffset.y)}
      // A browser's own date and time inputs cannot be measured this way.
      onFocus={({ target }) => (focused.current = target.measureLayout && target)}
      onBlur={() => (focused.current = null)}
      onLayout={reveal}
      {...props}
    />
  );
}
