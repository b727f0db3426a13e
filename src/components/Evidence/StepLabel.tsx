import { useTranslation } from 'react-i18next';
import type { InspectionKind } from '@domain/records/trips';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

/** Check-in in the green of a trip's start, check-out in the amber of its return. */
export function StepLabel({ kind }: { kind: InspectionKind }) {
  const { t } = useTranslation('claims');
  return (
    <Row gap={5}>
      <Icon
        name="ellipse"
        size={9}
        colour={kind === 'checkin' ? 'brandText' : 'amber'}
      />
      <Text variant="metaStrong" colour="muted">
        {t(`evidence.${kind}`)}
      </Text>
    </Row>
  );
}
