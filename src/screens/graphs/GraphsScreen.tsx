import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/controls/Button';
import { EmptyState } from '../../components/layout/EmptyState';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { useUserData } from '../../components/providers/StoreProvider';
import { radius, spacing } from '../../components/theme/tokens';
import { useRootNavigation } from '../routes';
import { DottedWave } from './DottedWave';
import { PlotRow } from './PlotRow';

export function GraphsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const bottomInset = useBottomInset();
  const plots = useUserData(userData => userData.plots);
  const sections = useMemo(() => [{ title: '', items: plots }], [plots]);
  const [footerHeight, setFooterHeight] = useState(0);
  const addAction: ButtonProps = {
    label: 'Add',
    icon: 'plus',
    onPress: () => navigation.navigate('PlotEditor'),
  };

  // As the footer, the button has the toasts above it. The list extends beneath it by `overlap`.
  const footer = plots.length > 0 && (
    <View
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.lg }]}
    >
      <Button {...addAction} style={styles.addButton} />
    </View>
  );
  const overlap = footer ? footerHeight : 0;

  return (
    <Screen header={<ScreenHeader title="Graphs" />} footer={footer}>
      <View style={[styles.list, { marginBottom: -overlap }]}>
        <GroupedList
          sections={sections}
          getKey={plot => plot.id}
          renderItem={plot => <PlotRow plot={plot} />}
          scrollResetKey={plots[0]?.id}
          footer={<View style={{ height: overlap }} />}
          emptyState={
            <EmptyState
              picture={<DottedWave />}
              title="No saved plots yet — tap Add"
              message="Plot any function of x, zoom in on it and keep it for later."
              action={addAction}
            />
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { alignItems: 'flex-end', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  addButton: { minHeight: 56, borderRadius: radius.pill },
});
