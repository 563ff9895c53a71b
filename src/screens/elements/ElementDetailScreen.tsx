import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getElement, listElements } from '../../api/catalog';
import { IconButton } from '../../components/controls/IconButton';
import { RowCard } from '../../components/layout/Card';
import { Footnote } from '../../components/layout/Footnote';
import { PropertyGrid } from '../../components/layout/PropertyGrid';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { useRecentItem } from '../../components/providers/useRecentItem';
import type { RootScreenProps } from '../routes';
import { explainMassNumber, listAtomProperties } from './atomProperties';
import { describeElement } from '../../components/catalog/elementCategories';
import { ElementCard } from './ElementCard';
import { listConditionNotes, listPhysicalProperties } from './physicalProperties';
import { PropertyRow } from './PropertyRow';

export function ElementDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ElementDetail'>): ReactElement {
  const element = getElement(route.params.symbol);
  const elements = listElements();
  const elementIndex = elements.indexOf(element);
  const { decimalSeparator } = useNumberFormat();
  useRecentItem('element', element.symbol);

  // Changing the parameters adds no stack entry, so Back returns to the opening screen.
  function showElementAt(index: number): void {
    navigation.setParams({ symbol: elements[index].symbol });
    AccessibilityInfo.announceForAccessibility(describeElement(elements[index]));
  }

  const header = (
    <ScreenHeader title={element.name}>
      <IconButton
        icon="chevron-left"
        label="Previous element"
        isDisabled={elementIndex === 0}
        onPress={() => showElementAt(elementIndex - 1)}
      />
      <IconButton
        icon="chevron-right"
        label="Next element"
        isDisabled={elementIndex === elements.length - 1}
        onPress={() => showElementAt(elementIndex + 1)}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <ScrollContent>
        <ElementCard element={element} />
        <SectionHeader title="Atom" />
        <RowCard>
          {listAtomProperties(element, decimalSeparator).map(property => (
            <PropertyRow key={property.label} {...property} />
          ))}
        </RowCard>
        {element.isMassNumber && <Footnote text={explainMassNumber(element)} />}
        <SectionHeader title="Properties" />
        <PropertyGrid properties={listPhysicalProperties(element, decimalSeparator)} />
        <Footnote text={[...listConditionNotes(element), 'Tap a value to copy it.'].join(' ')} />
      </ScrollContent>
    </Screen>
  );
}
