import { useTranslation } from 'react-i18next';

import type { FavouriteRefrigerants } from '@/hooks/useFavouriteRefrigerants';

import { IconButton } from './IconButton';

interface FavouriteButtonProps {
  code: string;
  favourites: FavouriteRefrigerants;
}

export function FavouriteButton({ code, favourites }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const isFavourite = favourites.favouriteCodes?.includes(code);
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      label={t(isFavourite ? 'tools.picker.removeFavourite' : 'tools.picker.addFavourite', {
        code,
      })}
      variant="plain"
      color={isFavourite ? 'favourite' : 'textSecondary'}
      onPress={() => favourites.toggleFavourite(code)}
    />
  );
}
