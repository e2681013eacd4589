import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { setFavourite, useIsFavourite, type FavouriteTarget } from '@/store/favouritesStore';
import { playImpactHaptic } from '@/utils/haptics';

export function FavouriteButton({ target }: { target: FavouriteTarget }): ReactNode {
  const { t } = useTranslation('map');
  const isFavourite = useIsFavourite(target);
  return (
    <IconButton
      icon={Star}
      label={t(isFavourite ? 'favourite.remove' : 'favourite.add', { name: target.label })}
      color={isFavourite ? 'star' : 'secondary'}
      filled={isFavourite}
      onPress={() => {
        playImpactHaptic();
        setFavourite(target, !isFavourite);
      }}
    />
  );
}
