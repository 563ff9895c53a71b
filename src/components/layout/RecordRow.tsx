import { useState, type ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';
import { SwipeToDelete } from '../controls/SwipeToDelete';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { ListRow, type ListRowProps } from './ListRow';

interface RecordRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'caption' | 'leading'> {
  onPress: () => void;
  onDelete: () => void;
  /** Listed before Delete, in the row's sheet and as accessibility actions. */
  actions?: readonly SheetAction[];
}

/** The row of a stored record: press to open, swipe to delete, and a sheet with every action. */
export function RecordRow({
  onPress,
  onDelete,
  actions = [],
  ...rowProps
}: RecordRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const allActions: SheetAction[] = [
    ...actions,
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: onDelete },
  ];
  return (
    <>
      <SwipeToDelete testID={`swipe-${rowProps.title}`} onDelete={onDelete}>
        {isSwiping => (
          <ListRow
            {...rowProps}
            actions={allActions}
            onPress={() => {
              if (!isSwiping) onPress();
            }}
            accessory={
              <IconButton
                icon="dots-vertical"
                color="onSurfaceVariant"
                label={`Actions for ${rowProps.title}`}
                onPress={() => setIsSheetOpen(!isSwiping)}
              />
            }
          />
        )}
      </SwipeToDelete>
      {isSheetOpen && (
        <ActionSheet
          title={rowProps.title}
          actions={allActions}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
