import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import licences from '../../../generated/licences.json';
import { listDataVersions } from '../../api/catalog';
import { RowCard } from '../../components/layout/Card';
import { GroupedList } from '../../components/layout/GroupedList';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { AppText } from '../../components/theme/AppText';
import { spacing } from '../../components/theme/tokens';
import type { RootScreenProps } from '../routes';

const THIRD_PARTY_SECTIONS = [{ title: 'Third-party licences', items: licences.thirdParty }];

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  function renderLicence({ name, type }: { name: string; type: string }): ReactElement {
    return (
      <ListRow
        title={name}
        caption={`${type} licence`}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Licence', { name })}
      />
    );
  }

  const header = (
    <>
      <SectionHeader title="Open source and private" />
      <RowCard>
        <AppText style={styles.notice}>
          Joulekit is free, open-source software, and contributions are welcome. It collects no
          data: there is no account, no analytics and no server. Everything you save stays on this
          device.
        </AppText>
        {renderLicence(licences.app)}
      </RowCard>
      <SectionHeader title="Data sources" />
      <RowCard>
        {listDataVersions().map(({ dataset, title, year, sources }) => (
          <ListRow key={dataset} title={`${title} · ${year}`} caption={sources.join('; ')} />
        ))}
      </RowCard>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Licence and data sources" />}>
      <GroupedList
        header={header}
        sections={THIRD_PARTY_SECTIONS}
        getKey={licence => licence.name}
        renderItem={renderLicence}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.lg } });
