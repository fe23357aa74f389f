import { useUserMutation, useUserQuery } from '../../shared/database/useUserData.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import {
  deleteFavourite,
  insertFavourite,
  listFavourites,
} from '../services/favouriteRepository.js';
import { FAVOURITES_KEY } from './queryKeys.js';
import { useUndoableDelete } from './useUndoableDelete.js';

export function useFavourites() {
  return useUserQuery(FAVOURITES_KEY, listFavourites);
}

/** The mutation takes a poi or its summary. */
export function useAddFavourite() {
  const { clock } = useServices();
  return useUserMutation(FAVOURITES_KEY, (database, { id, title_pl, title_en }) =>
    insertFavourite(database, { object_id: id, title_pl, title_en, created_at: clock.getTime() }),
  );
}

/** The mutation takes a favourite's row. The poi's note stays. */
export function useDeleteFavourite() {
  const { t } = useTranslation('favourites');
  return useUndoableDelete({
    key: FAVOURITES_KEY,
    deleteRow: deleteFavourite,
    insertRow: insertFavourite,
    message: t('favourites.deleted'),
  });
}
