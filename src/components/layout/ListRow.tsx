import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { AppText } from '../theme/AppText';
import { Icon, type IconName } from '../theme/Icon';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_TARGET, spacing, type ColorRole } from '../theme/tokens';

export interface RowAction {
  label: string;
  onPress: () => void;
}

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'accessibilityHint'
> {
  title: string;
  titleVariant?: 'label' | 'body';
  titleColor?: ColorRole;
  subtitle?: string;
  caption?: string;
  /** Text at the trailing edge. It wraps below the title when both do not fit. */
  value?: string;
  valueVariant?: 'label' | 'body';
  valueColor?: ColorRole;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** A separate control at the trailing edge, outside the row's own touch target. */
  accessory?: ReactNode;
  /** Content between the title and the subtitle. */
  children?: ReactNode;
  isHighlighted?: boolean;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
  /** Screen reader alternatives to the row's gestures. */
  actions?: readonly RowAction[];
}

export function ListRow({
  title,
  titleVariant = 'label',
  titleColor,
  subtitle,
  caption,
  value,
  valueVariant = 'body',
  valueColor,
  leading,
  trailingIcon,
  accessory,
  children,
  isHighlighted = false,
  accessibilityLabel,
  actions,
  ...pressProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const label = accessibilityLabel ?? [title, subtitle, caption, value].filter(Boolean).join(', ');
  const bodyStyle = [styles.body, accessory !== undefined && styles.bodyBeforeAccessory];
  const content = (
    <>
      <View style={styles.content}>
        {leading}
        <View style={styles.texts}>
          <View style={value === undefined ? styles.fullColumn : styles.column}>
            <AppText variant={titleVariant} color={titleColor}>
              {title}
            </AppText>
            {children}
            {subtitle !== undefined && <AppText>{subtitle}</AppText>}
            {caption !== undefined && (
              <AppText variant="caption" color="onSurfaceVariant">
                {caption}
              </AppText>
            )}
          </View>
          {value !== undefined && (
            <AppText variant={valueVariant} color={valueColor} style={styles.value}>
              {value}
            </AppText>
          )}
        </View>
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={22} color="onSurfaceVariant" />}
    </>
  );

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {pressProps.onPress ? (
        <Touchable
          label={label}
          feedback="highlight"
          accessibilityActions={actions?.map(action => ({
            name: action.label,
            label: action.label,
          }))}
          onAccessibilityAction={event =>
            actions?.find(action => action.label === event.nativeEvent.actionName)?.onPress()
          }
          style={bodyStyle}
          {...pressProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={bodyStyle}>
          {content}
        </View>
      )}
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', alignItems: isLargeText ? 'flex-start' : 'center' },
  highlighted: { backgroundColor: colors.primaryContainer },
  body: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  bodyBeforeAccessory: { paddingRight: 0 },
  content: isLargeText
    ? { flex: 1, alignItems: 'flex-start', gap: spacing.sm }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: {
    ...(isLargeText ? { width: '100%' } : { flex: 1 }),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  fullColumn: { width: '100%', gap: 1 },
  column: { maxWidth: '100%', gap: 1 },
  value: { maxWidth: '100%', textAlign: isLargeText ? 'left' : 'right' },
  accessory: { padding: spacing.xs, paddingLeft: 0 },
}));
