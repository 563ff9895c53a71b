import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/layout/EmptyState';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { useUserData } from '../../components/providers/StoreProvider';
import { useRootNavigation } from '../routes';
import { CalculationRow } from './CalculationRow';
import { groupByDay } from './groupByDay';

export function HistoryScreen(): ReactElement {
  const navigation = useRootNavigation();
  const calculations = useUserData(userData => userData.calculations);
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(useCallback(() => setNow(new Date()), []));
  const sections = useMemo(() => groupByDay(calculations, now), [calculations, now]);
  return (
    <Screen header={<TabHeader title="History" />}>
      <GroupedList
        sections={sections}
        getKey={calculation => calculation.id}
        renderItem={calculation => <CalculationRow calculation={calculation} />}
        scrollResetKey={calculations[0]?.id}
        emptyState={
          <EmptyState
            picture="history"
            title="No saved calculations yet"
            message="Solve a formula and tap Save to keep its values and result here."
            action={{
              label: 'Open the calculator',
              icon: 'calculator-variant-outline',
              onPress: () => navigation.navigate('Calculator'),
            }}
          />
        }
      />
    </Screen>
  );
}
