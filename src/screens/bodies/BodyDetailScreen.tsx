import { Fragment, type ReactElement } from 'react';
import { getBody } from '../../api/catalog';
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
import { BodyHero } from './BodyHero';
import { buildRelatedSections } from './bodyHierarchy';
import { formatBodyNotes } from './bodyNotes';
import { listBodyProperties } from './bodyProperties';
import { BodyRow } from './BodyRow';

export function BodyDetailScreen({ route }: RootScreenProps<'BodyDetail'>): ReactElement {
  const body = getBody(route.params.bodyId);
  const { decimalSeparator } = useNumberFormat();
  useRecentItem('body', body.id);
  return (
    <Screen header={<ScreenHeader title={body.name} />}>
      <ScrollContent>
        <BodyHero body={body} />
        <PropertyGrid properties={listBodyProperties(body, decimalSeparator)} />
        <Footnote text="Tap a value to copy it." />
        {buildRelatedSections(body).map(({ title, items }) => (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <RowCard>
              {items.map(relatedBody => (
                <BodyRow key={relatedBody.id} body={relatedBody} />
              ))}
            </RowCard>
          </Fragment>
        ))}
        <Footnote text={formatBodyNotes(body)} />
      </ScrollContent>
    </Screen>
  );
}
