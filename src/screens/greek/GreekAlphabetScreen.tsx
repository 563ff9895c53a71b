import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { findGreekLetter, listGreekLetters } from '../../api/catalog';
import { CardSegment } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { useAnnouncement } from '../../components/providers/useAnnouncement';
import { useRecentItem } from '../../components/providers/useRecentItem';
import { AppText } from '../../components/theme/AppText';
import { spacing } from '../../components/theme/tokens';
import type { RootScreenProps } from '../routes';
import { describeLetter } from './letterCases';
import { LetterRow } from './LetterRow';

/** Keeps part of the preceding row in view above the highlighted one. */
const HIGHLIGHT_TOP_OFFSET = 48;

export function GreekAlphabetScreen({ route }: RootScreenProps<'GreekAlphabet'>): ReactElement {
  const letters = listGreekLetters();
  const letterId = route.params?.letterId;
  const highlightedLetter = letterId === undefined ? undefined : findGreekLetter(letterId);
  const scrollRef = useRef<ScrollView>(null);
  const paddingBottom = useBottomInset() + spacing.lg;
  useRecentItem('greek-letter', highlightedLetter?.id);
  useAnnouncement(highlightedLetter && describeLetter(highlightedLetter, true));

  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - HIGHLIGHT_TOP_OFFSET);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <Screen header={<ScreenHeader title="Greek Alphabet" />}>
      <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
          Tap a letter to copy it.
        </AppText>
        {letters.map((letter, index) => (
          <View key={letter.id} onLayout={letter === highlightedLetter ? scrollToRow : undefined}>
            <CardSegment isFirst={index === 0} isLast={index === letters.length - 1}>
              <LetterRow letter={letter} isHighlighted={letter === highlightedLetter} />
            </CardSegment>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
