import type { ReactElement } from 'react';
import { Icon, type IconName } from '../theme/Icon';
import { RowCard } from './Card';
import { ListRow, type RowAction } from './ListRow';
import { ScrollContent } from './ScrollContent';
import { Sheet } from './Sheet';

export interface SheetAction extends RowAction {
  icon: IconName;
  caption?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onDismiss: () => void;
}

/** A sheet of actions that dismisses itself when one is chosen. */
export function ActionSheet({ title, actions, onDismiss }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ScrollContent>
        <RowCard>
          {actions.map(({ label, icon, caption, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'error' : 'onSurface'}
              caption={caption}
              leading={<Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
              onPress={() => {
                onDismiss();
                onPress();
              }}
            />
          ))}
        </RowCard>
      </ScrollContent>
    </Sheet>
  );
}
