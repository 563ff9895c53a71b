import { memo, useState, type ReactElement } from 'react';
import type { Plot } from '../../api/storage';
import { TitleDialog } from '../../components/inputs/TitleDialog';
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
  const [isRenaming, setIsRenaming] = useState(false);

  function openEditor(): void {
    navigation.navigate('PlotEditor', { plotId: plot.id });
  }

  return (
    <>
      <RecordRow
        leading={<PlotThumbnail plot={plot} />}
        title={plot.title}
        caption={describePlot(plot, format)}
        onPress={openEditor}
        onDelete={() => deleteWithUndo('plots', plot.id, `“${plot.title}” deleted`)}
        actions={[
          { label: 'Edit', icon: 'function-variant', onPress: openEditor },
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
        ]}
      />
      {isRenaming && (
        <TitleDialog
          heading="Rename plot"
          initialTitle={plot.title}
          primaryAction={{
            label: 'Rename',
            onSubmit: title => reportWrite(store.updatePlot(plot.id, { title })),
          }}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
});
