import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import starField from '../../../assets/bodies/star-field.png';
import { LIGHT_COLORS, radius } from '../../components/theme/tokens';

/** A card of night sky, the same in both themes. Text on it uses the result card's colours. */
export function StarFieldCard({ style, children, ...viewProps }: ViewProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={starField} fadeDuration={0} style={styles.image} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: LIGHT_COLORS.result },
  image: { width: '100%', height: '100%' },
});
