import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Badge } from '../../components/layout/Badge';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useRootNavigation } from '../routes';
import type { Tool } from './tools';

export function ToolMatches({ tools }: { tools: readonly Tool[] }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <SectionHeader title="Tools" />
      <RowCard>
        {tools.map(({ route, label, caption, icon, accent }) => (
          <ListRow
            key={route}
            leading={<Badge icon={icon} accent={accent} />}
            title={label}
            caption={caption}
            trailingIcon="chevron-right"
            onPress={() => {
              Keyboard.dismiss();
              navigation.navigate(route);
            }}
          />
        ))}
      </RowCard>
    </>
  );
}
