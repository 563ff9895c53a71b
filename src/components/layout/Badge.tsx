import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SymbolText } from '../math/SymbolText';
import { Icon, type IconName } from '../theme/Icon';
import { useTheme } from '../theme/theme';
import { radius, spacing, type AccentName } from '../theme/tokens';

const LONG_SYMBOL_LENGTH = 8;
const LONG_SYMBOL_SIZE = 16;

type BadgeProps = { accent: AccentName } & (
  { icon: IconName } | { symbol: string; isUpright?: boolean }
);

/** A decorative tinted square that holds an icon or symbol markup. */
export function Badge(props: BadgeProps): ReactElement {
  const { accents } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: accents[props.accent].tint }]}>
      {'icon' in props ? (
        <Icon name={props.icon} size={22} accent={props.accent} />
      ) : (
        <SymbolText
          markup={props.symbol}
          accent={props.accent}
          isUpright={props.isUpright}
          size={props.symbol.length > LONG_SYMBOL_LENGTH ? LONG_SYMBOL_SIZE : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
});
