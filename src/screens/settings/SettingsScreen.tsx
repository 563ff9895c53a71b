import { useState, type ReactElement } from 'react';
import type { Settings } from '../../api/storage';
import { SegmentedControl, type SegmentOption } from '../../components/controls/SegmentedControl';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useStore, useUserData } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { useWriteActions } from '../../components/providers/useWriteActions';
import { Icon } from '../../components/theme/Icon';
import { AboutCard } from './AboutCard';
import { ClearDataDialog } from './ClearDataDialog';
import { SigFigsRow } from './SigFigsRow';

const THEME_OPTIONS: SegmentOption<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const store = useStore();
  const { reportWrite } = useWriteActions();
  const selectedTheme = useUserData(userData => userData.settings.theme);
  const { decimalSeparator } = useNumberFormat();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScrollContent>
        <SectionHeader title="Appearance" />
        <SegmentedControl
          label="Appearance"
          options={THEME_OPTIONS}
          value={selectedTheme}
          onChange={theme => reportWrite(store.updateSettings({ theme }))}
        />

        <SectionHeader title="Numbers" />
        <RowCard>
          <SigFigsRow onChange={sigFigs => reportWrite(store.updateSettings({ sigFigs }))} />
          <ListRow
            title="Decimal separator"
            caption="Follows your device"
            value={decimalSeparator === ',' ? 'Comma (1,5)' : 'Point (1.5)'}
            valueColor="onSurfaceVariant"
          />
        </RowCard>

        <SectionHeader title="Your data" />
        <RowCard>
          <ListRow
            leading={<Icon name="trash-can-outline" color="error" />}
            title="Clear all my data"
            titleColor="error"
            caption="Everything you save stays on this device"
            onPress={() => setIsConfirmingClear(true)}
          />
        </RowCard>

        <SectionHeader title="About" />
        <AboutCard />
      </ScrollContent>
      {isConfirmingClear && <ClearDataDialog onDismiss={() => setIsConfirmingClear(false)} />}
    </Screen>
  );
}
