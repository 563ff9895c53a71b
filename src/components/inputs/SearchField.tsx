import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../theme/Icon';
import { createThemedStyles, useTheme } from '../theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../theme/tokens';
import { AppTextInput, VERBATIM_INPUT_PROPS } from './AppTextInput';

/** Estimates in points, at font scale 1. */
const CHARACTER_WIDTH = 7.5;
const NON_TEXT_WIDTH = 98;

interface SearchFieldProps {
  /** The accessible name. */
  label: string;
  placeholder?: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
  /** Results for `query` are not available yet. */
  isPending?: boolean;
}

/** Includes the screen's side margins. */
export function SearchField({
  label,
  placeholder = label,
  query,
  onChangeQuery,
  autoFocus,
  isPending = false,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const textWidth = useSafeAreaFrame().width - NON_TEXT_WIDTH;
  const isPlaceholderTooWide = placeholder.length * CHARACTER_WIDTH * fontScale > textWidth;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon
        name={isPending ? 'timer-sand' : 'magnify'}
        color={isFocused ? 'primary' : 'onSurfaceVariant'}
      />
      <AppTextInput
        {...VERBATIM_INPUT_PROPS}
        role="searchbox"
        aria-label={label}
        aria-busy={isPending}
        variant="body"
        enterKeyHint="search"
        placeholder={isPlaceholderTooWide ? 'Search' : placeholder}
        autoFocus={autoFocus}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label="Clear text"
          color="onSurfaceVariant"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
