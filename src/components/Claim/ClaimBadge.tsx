import { useTranslation } from 'react-i18next';
import type { Claim, ClaimStage } from '@domain/records/claims';
import type { Tone } from '@/theme/palettes';
import { Badge } from '../Badge/Badge';
import type { IconName } from '../Icon/Icon';

export const claimIcons: Record<Claim['type'], IconName> = {
  damage: 'construct-outline',
  fuel: 'speedometer-outline',
  late: 'time-outline',
};

export const stageTones: Record<ClaimStage, Tone> = {
  accruing: 'waiting',
  awaitingRenter: 'waiting',
  withSupport: 'underWay',
  collecting: 'underWay',
  cardDeclined: 'stopped',
  paid: 'good',
  withdrawn: 'done',
  waived: 'done',
  rejected: 'done',
  uncollected: 'stopped',
};

export function ClaimBadge({ stage }: { stage: ClaimStage }) {
  const { t } = useTranslation('claims');
  return <Badge label={t(`stages.${stage}`)} tone={stageTones[stage]} />;
}
