import { IconButton } from '../../shared/components/IconButton.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import { useAddFavourite, useDeleteFavourite, useFavourites } from '../hooks/useFavourites.js';

/** Toggles the favourite of a poi or its summary. Other props go to `IconButton`. */
export function FavouriteButton({ poi, ...iconButtonProps }) {
  const { t } = useTranslation('favourites');
  const { haptics } = useServices();
  const favourite = useFavourites().data?.find((row) => row.object_id === poi.id);
  const addMutation = useAddFavourite();
  const deleteMutation = useDeleteFavourite();

  function toggleFavourite() {
    haptics.playSelection();
    if (favourite) {
      deleteMutation.mutate(favourite);
    } else {
      addMutation.mutate(poi);
    }
  }

  return (
    <IconButton
      icon={favourite ? 'heart' : 'heart-outline'}
      label={t(favourite ? 'favourites.remove' : 'favourites.add')}
      color={favourite ? 'heart' : undefined}
      onPress={toggleFavourite}
      {...iconButtonProps}
    />
  );
}
