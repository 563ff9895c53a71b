import type { ReactElement } from 'react';
import type { Favourite } from '../../api/storage';
import { IconButton } from '../controls/IconButton';
import { useStore, useUserData } from '../providers/StoreProvider';
import { useWriteActions } from '../providers/useWriteActions';

interface FavouriteButtonProps extends Pick<Favourite, 'kind' | 'refId'> {
  name: string;
}

export function FavouriteButton({ kind, refId, name }: FavouriteButtonProps): ReactElement {
  const store = useStore();
  const { reportWrite, deleteWithUndo } = useWriteActions();
  const favouriteId = useUserData(
    ({ favourites }) =>
      favourites.find(favourite => favourite.kind === kind && favourite.refId === refId)?.id,
  );

  if (favouriteId === undefined) {
    return (
      <IconButton
        icon="star-outline"
        color="onSurfaceVariant"
        label={`Add ${name} to Favourites`}
        onPress={() => reportWrite(store.addFavourite(kind, refId))}
      />
    );
  }
  return (
    <IconButton
      icon="star"
      color="favourite"
      label={`Remove ${name} from Favourites`}
      onPress={() => deleteWithUndo('favourites', favouriteId, `${name} removed from Favourites`)}
    />
  );
}
