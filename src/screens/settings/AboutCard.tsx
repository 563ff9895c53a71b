import type { ReactElement } from 'react';
import appConfig from '../../../app.json';
import packageManifest from '../../../package.json';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Logo } from '../../components/layout/Logo';
import { useServices } from '../../components/providers/services';
import { useToastActions } from '../../components/providers/ToastProvider';
import { useRootNavigation } from '../routes';

export function AboutCard(): ReactElement {
  const navigation = useRootNavigation();
  const { linkOpener } = useServices();
  const { showToast } = useToastActions();

  async function openRepository(): Promise<void> {
    const { status } = await linkOpener.openUrl(appConfig.repositoryUrl);
    if (status !== 'opened') showToast('Couldn’t open the page: no connection');
  }

  return (
    <RowCard>
      <ListRow
        leading={<Logo size={40} />}
        title={`Joulekit ${packageManifest.version}`}
        caption="Open source. No account, no tracking."
      />
      <ListRow
        role="link"
        title="View source / report a bug"
        trailingIcon="open-in-new"
        onPress={openRepository}
      />
      <ListRow
        title="Licence and data sources"
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('About')}
      />
    </RowCard>
  );
}
