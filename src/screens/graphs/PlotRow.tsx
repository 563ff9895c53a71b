import { memo, type ReactElement } from 'react';
import type { Plot } from '../../api/storage';
import { RecordRow } from '../../components/layout/RecordRow';
import { useStore } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { useWriteActions } from '../../components/providers/useWriteActions';
import { useRootNavigation } from '../routes';
import { describePlot } from './descriptions';
import { PlotThumbnail } from './PlotThumbnail';

export const PlotRow = memo(function PlotRow({ plot }: { plot: Plot }): ReactElement {
  const navigation = useRootNavigation();
  const store = useStore();
  const format = useNumberFormat();
  const { reportWrite, deleteWithUndo } = useWriteActions();

  function openEditor(): void {
    navigation.navigate('PlotEditor', { plotId: plot.id });
  }

  return (
    <RecordRow
      leading={<PlotThumbnail plot={plot} />}
      title={plot.title}
      caption={describePlot(plot, format)}
      onPress={openEditor}
      onDelete={() => deleteWithUndo('plots', plot.id, `“${plot.title}” deleted`)}
      actions={[{ label: 'Edit', icon: 'function-variant', onPress: openEditor }]}
      rename={{
        heading: 'Rename plot',
        onSubmit: title => reportWrite(store.updatePlot(plot.id, { title })),
      }}
    />
  );
});
