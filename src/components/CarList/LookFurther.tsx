import { useTranslation } from 'react-i18next';
import { widerRadius } from '@domain/search/wish';
import { useFormat } from '@/hooks/useFormat';
import type { useMatches } from '@/hooks/useMatches';
import { Button } from '../Button/Button';

type Props = {
  found: ReturnType<typeof useMatches>;
  radiusKm: number;
  onWiden(radiusKm: number): void;
};

/** Goes on through the radius, and once that is covered offers a wider one. */
export function LookFurther({ found, radiusKm, onWiden }: Props) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const wider = widerRadius(radiusKm);
  const widen = wider && {
    label: t('results.widen', { distance: format.distance(wider) }),
    onPress: () => onWiden(wider),
  };
  const step = found.hasMore
    ? { label: t('results.keepLooking'), onPress: found.loadMore }
    : widen;
  return step ? (
    <Button
      small
      kind={found.data?.length ? 'outline' : 'primary'}
      busy={found.busy}
      disabled={found.refusal?.code === 'offline'}
      {...step}
    />
  ) : null;
}
