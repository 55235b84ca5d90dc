import { getPreference, type Preference, setPreference } from '@/database/preferences';
import { findRefrigerant } from '@/domain/refrigerants/catalog';

import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceContext } from './useServiceContext';

const FAVOURITES: Preference<string[]> = {
  key: 'favouriteRefrigerants',
  defaultValue: ['R-448A', 'R-404A', 'R-134a', 'R-410A', 'R-32'],
};

export interface FavouriteRefrigerants {
  /** `undefined` until loaded. */
  favouriteCodes: string[] | undefined;
  toggleFavourite(refrigerantCode: string): void;
}

export function useFavouriteRefrigerants(): FavouriteRefrigerants {
  const { database } = useServiceContext();
  const query = useDatabaseQuery([FAVOURITES.key], async (session) =>
    // A backup from another version of the app can name a refrigerant that this one lacks.
    (await getPreference(session, FAVOURITES)).filter((code) => findRefrigerant(code)),
  );
  const toggleAction = useAction((refrigerantCode: string) =>
    database.runTransaction(async (session) => {
      const codes = await getPreference(session, FAVOURITES);
      const newCodes = codes.includes(refrigerantCode)
        ? codes.filter((code) => code !== refrigerantCode)
        : [...codes, refrigerantCode];
      await setPreference(session, FAVOURITES, newCodes);
    }),
  );
  // Without its favourites the picker must still list every refrigerant.
  return { favouriteCodes: query.error ? [] : query.data, toggleFavourite: toggleAction.run };
}
