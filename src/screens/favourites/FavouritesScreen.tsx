import { useMemo, type ReactElement } from 'react';
import { findConstant, findFormula, type Constant, type Formula } from '../../api/catalog';
import type { Favourite } from '../../api/storage';
import { ConstantRow } from '../../components/catalog/ConstantRow';
import { FormulaRow } from '../../components/catalog/FormulaRow';
import { EmptyState } from '../../components/layout/EmptyState';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import type { ListSection } from '../../components/layout/sections';
import { useUserData } from '../../components/providers/StoreProvider';
import { useOpenFormula, useRootNavigation } from '../routes';

function isFormula(item: Formula | Constant): item is Formula {
  return 'expression' in item;
}

/** Omits a favourite whose item has left the catalogue. */
function buildSections(favourites: readonly Favourite[]): ListSection<Formula | Constant>[] {
  function listIds(kind: Favourite['kind']): string[] {
    return favourites
      .filter(favourite => favourite.kind === kind)
      .map(favourite => favourite.refId);
  }
  return [
    { title: 'Formulas', items: listIds('formula').flatMap(id => findFormula(id) ?? []) },
    { title: 'Constants', items: listIds('constant').flatMap(id => findConstant(id) ?? []) },
  ];
}

export function FavouritesScreen(): ReactElement {
  const navigation = useRootNavigation();
  const openFormula = useOpenFormula();
  const favourites = useUserData(userData => userData.favourites);
  const sections = useMemo(() => buildSections(favourites), [favourites]);
  return (
    <Screen header={<TabHeader title="Favourites" />}>
      <GroupedList
        sections={sections}
        getKey={item => item.id}
        renderItem={item =>
          isFormula(item) ? (
            <FormulaRow formula={item} onSelect={openFormula} />
          ) : (
            <ConstantRow constant={item} />
          )
        }
        emptyState={
          <EmptyState
            picture="star-outline"
            title="No favourites yet"
            message="Tap the star on a formula or a constant to keep it here."
            action={{
              label: 'Browse formulas',
              icon: 'function-variant',
              onPress: () => navigation.navigate('Formulas'),
            }}
          />
        }
      />
    </Screen>
  );
}
