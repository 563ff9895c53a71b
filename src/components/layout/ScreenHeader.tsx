import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../theme/AppText';
import { spacing } from '../theme/tokens';

export const HEADER_MAX_FONT_SCALE = 1.3;
const LONG_TITLE_SIZE = 18;
/** Estimates in points: a character of the title, and the Back button with one action. */
const CHARACTER_WIDTH = 10.8;
const CONTROLS_WIDTH = 124;

interface ScreenHeaderProps {
  title?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const titleWidth = useSafeAreaFrame().width - CONTROLS_WIDTH;
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="title"
            size={title.length * CHARACTER_WIDTH > titleWidth ? LONG_TITLE_SIZE : undefined}
            maxFontScale={HEADER_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function HeaderButton(props: ButtonProps): ReactElement {
  return <Button variant="text" maxFontScale={HEADER_MAX_FONT_SCALE} {...props} />;
}

/** The header of a tab screen. */
export function TabHeader({
  title,
  leading,
}: {
  title: string;
  leading?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.tabHeader}>
      {leading}
      <AppText role="heading" variant="display" maxFontScale={HEADER_MAX_FONT_SCALE}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  tabHeader: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
});
