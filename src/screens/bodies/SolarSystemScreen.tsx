import { useMemo, type ReactElement } from 'react';
import { getDataVersion } from '../../api/catalog';
import { Footnote } from '../../components/layout/Footnote';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { buildOverviewSections } from './bodyHierarchy';
import { MOON_COUNT_DATE } from './bodyProperties';
import { BodyRow } from './BodyRow';
import { SolarSystemBanner } from './SolarSystemBanner';

export function SolarSystemScreen(): ReactElement {
  const sections = useMemo(() => buildOverviewSections(), []);
  const { version } = getDataVersion('bodies');
  return (
    <Screen header={<ScreenHeader title="Solar System" />}>
      <GroupedList
        sections={sections}
        getKey={body => body.id}
        renderItem={body => <BodyRow body={body} isNested={body.type === 'moon'} />}
        header={<SolarSystemBanner />}
        footer={
          <Footnote
            text={`Data: ${version}, with moon counts as of ${MOON_COUNT_DATE}. 1 AU is about Earth’s mean distance from the Sun. Pictures are illustrations, not to scale.`}
          />
        }
      />
    </Screen>
  );
}
