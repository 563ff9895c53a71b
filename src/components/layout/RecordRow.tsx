import { useState, type ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';
import { SwipeToDelete } from '../controls/SwipeToDelete';
import { TitleDialog } from '../inputs/TitleDialog';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { ListRow, type ListRowProps } from './ListRow';

interface RecordRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'caption' | 'leading'> {
  onPress: () => void;
  onDelete: () => void;
  /** Listed before Rename and Delete, in the row's sheet and as accessibility actions. */
  actions?: readonly SheetAction[];
  /** Adds a Rename action and its dialog. `onSubmit` resolves to true if the title was saved. */
  rename?: { heading: string; onSubmit: (title: string) => Promise<boolean> };
}

/** The row of a stored record: press to open, swipe to delete, and a sheet with every action. */
export function RecordRow({
  onPress,
  onDelete,
  actions = [],
  rename,
  ...rowProps
}: RecordRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const renameAction: SheetAction = {
    label: 'Rename',
    icon: 'pencil-outline',
    onPress: () => setIsRenaming(true),
  };
  const allActions: SheetAction[] = [
    ...actions,
    ...(rename ? [renameAction] : []),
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
                onPress={() => {
                  if (!isSwiping) setIsSheetOpen(true);
                }}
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
      {rename && isRenaming && (
        <TitleDialog
          heading={rename.heading}
          initialTitle={rowProps.title}
          primaryAction={{ label: 'Rename', onSubmit: rename.onSubmit }}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
