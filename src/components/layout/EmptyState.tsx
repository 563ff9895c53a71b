import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { AppText } from '../theme/AppText';
import { Icon, type IconName } from '../theme/Icon';
import { spacing } from '../theme/tokens';
import { GridCard } from './GridCard';

/** At this scale the title is still as large as the message, and its words do not break. */
const TITLE_MAX_FONT_SCALE = 2.3;

interface EmptyStateProps {
  /** An icon name, or a drawing of up to 180 × 120 points. */
  picture: IconName | ReactElement;
  title: string;
  message: string;
  action: ButtonProps;
}

export function EmptyState({ picture, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <GridCard aria-hidden style={styles.picture}>
        {typeof picture === 'string' ? <Icon name={picture} size={56} color="primary" /> : picture}
      </GridCard>
      <AppText
        role="heading"
        variant="title"
        maxFontScale={TITLE_MAX_FONT_SCALE}
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {message}
      </AppText>
      <Button {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: 56,
    paddingBottom: spacing.xl,
  },
  picture: {
    width: 180,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: spacing.md },
});
