import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { toast } from '@/helpers/toast';
import { useFavouriteIds } from '@/hooks/useFavouriteIds';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useTask } from '@/hooks/useTask';
import { useBackend } from '@/providers/outside';
import { markFavourite } from '@/services/favourites.service';
import { IconButton } from '../Button/IconButton';

/** Adds a car to the favourites, or takes it out. Made to sit on a photo. */
export function HeartButton({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const backend = useBackend();
  const me = useMe();
  const { data: ids = [] } = useFavouriteIds();
  const isFavourite = ids.includes(vehicleId);
  const flip = useTask(() =>
    markFavourite(backend, me.id, vehicleId, !isFavourite),
  );

  async function press() {
    if (!isFavourite && ids.length >= limits.favourites) {
      return toast(t('favourites.full', { most: limits.favourites }), 'error');
    }
    const outcome = await flip.run();
    if (!outcome.ok) {
      toast(format.refusal(outcome.refusal), 'error');
    }
  }
  return (
    <IconButton
      on="photo"
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      onPress={press}
    />
  );
}
