import { useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../theme/AppText';
import { HEADER_MAX_FONT_SCALE } from './ScreenHeader';

/** The title of a sheet or a dialog. It takes the screen reader's focus once it is laid out. */
export function OverlayHeading({
  title,
  style,
}: {
  title: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const headingRef = useRef<View>(null);

  function focusHeading(): void {
    if (headingRef.current) AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
  }

  return (
    <View ref={headingRef} accessible role="heading" onLayout={focusHeading} style={style}>
      <AppText variant="title" maxFontScale={HEADER_MAX_FONT_SCALE}>
        {title}
      </AppText>
    </View>
  );
}
