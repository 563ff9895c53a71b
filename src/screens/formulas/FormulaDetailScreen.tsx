import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { printFormulaSpeech, printFormulaText } from '../../api/calculator';
import { getConstant, getFormula, type Formula } from '../../api/catalog';
import { formatSymbol } from '../../api/expression';
import { ConstantRow } from '../../components/catalog/ConstantRow';
import { FavouriteButton } from '../../components/catalog/FavouriteButton';
import { getSubtopicTitle, TOPIC_APPEARANCES } from '../../components/catalog/topics';
import { Button } from '../../components/controls/Button';
import { RowCard } from '../../components/layout/Card';
import { GridCard } from '../../components/layout/GridCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Tag } from '../../components/layout/Tag';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { MathView } from '../../components/math/MathView';
import { useRecentItem } from '../../components/providers/useRecentItem';
import { AppText } from '../../components/theme/AppText';
import { spacing } from '../../components/theme/tokens';
import type { RootScreenProps } from '../routes';
import { VariableTable } from './VariableTable';

const TITLE_SIZE = 30;
const TITLE_MAX_FONT_SCALE = 1.5;

function RelatedConstants({ formula }: { formula: Formula }): ReactElement | null {
  if (formula.relatedConstantIds.length === 0) return null;
  return (
    <>
      <SectionHeader title="Related constants" />
      <RowCard>
        {formula.relatedConstantIds.map(id => (
          <ConstantRow key={id} constant={getConstant(id)} symbol={formatSymbol(id)} />
        ))}
      </RowCard>
    </>
  );
}

export function FormulaDetailScreen({
  navigation,
  route,
}: RootScreenProps<'FormulaDetail'>): ReactElement {
  const formula = getFormula(route.params.formulaId);
  const { icon, accent } = TOPIC_APPEARANCES[formula.topic];
  const bottomInset = useBottomInset();
  useRecentItem('formula', formula.id);

  const header = (
    <ScreenHeader>
      <FavouriteButton kind="formula" refId={formula.id} name={formula.name} />
    </ScreenHeader>
  );
  const footer = (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
      <Button
        label="Solve"
        icon="calculator-variant-outline"
        onPress={() => navigation.navigate('Calculator', { formulaId: formula.id })}
        style={styles.solveButton}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <View style={styles.summary}>
          <Tag label={getSubtopicTitle(formula)} icon={icon} accent={accent} />
          <AppText
            role="heading"
            variant="display"
            size={TITLE_SIZE}
            maxFontScale={TITLE_MAX_FONT_SCALE}
          >
            {formula.name}
          </AppText>
          <GridCard style={styles.formulaCard}>
            <MathView
              blocks={[{ latexLines: [formula.displayLatex] }]}
              fontSize={26}
              text={printFormulaText(formula)}
              speech={printFormulaSpeech(formula)}
            />
          </GridCard>
          <AppText style={styles.explanation}>{formula.explanation}</AppText>
        </View>
        <SectionHeader title="Variables" />
        <VariableTable variables={formula.variables} />
        <RelatedConstants formula={formula} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  formulaCard: { minHeight: 128, justifyContent: 'center' },
  explanation: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  solveButton: { minHeight: 52, borderRadius: 26 },
});
