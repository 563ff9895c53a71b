import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import licences from '../../../generated/licences.json';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/theme/AppText';
import { spacing } from '../../components/theme/tokens';
import type { RootScreenProps } from '../routes';

export function LicenceScreen({ route }: RootScreenProps<'Licence'>): ReactElement {
  const { name } = route.params;
  const licence = [licences.app, ...licences.thirdParty].find(candidate => candidate.name === name);
  if (!licence) throw new Error(`name "${name}" is not in generated/licences.json`);
  // The card is focusable so that a hardware keyboard can scroll a screen without controls.
  return (
    <Screen header={<ScreenHeader title="Licence" />}>
      <ScrollContent>
        <Card tabIndex={0} style={styles.card}>
          <AppText variant="label">{`${name} is available under the ${licence.type} licence.`}</AppText>
          {licence.paragraphs.map((paragraph, index) => (
            <AppText key={index} color="onSurfaceVariant">
              {paragraph}
            </AppText>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.lg } });
