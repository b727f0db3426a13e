import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@domain/refusal';
import type { ButtonProps } from '@/components/Button/Button';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';

/** The button that gets a renter past each reason why they cannot book. */
export function useRemedy(vehicleId: string, changeTimes: () => void) {
  const { t } = useTranslation('booking');
  const { navigate, popTo, popToTop } =
    useNavigation<ScreenProps<'Car'>['navigation']>();
  const [claimId = ''] = useMe().unpaidClaimIds;

  return ({ code }: Refusal): ButtonProps => {
    switch (code) {
      case 'licenceMissing':
        return {
          label: t('remedy.addLicence'),
          onPress: () => navigate('Licence'),
        };
      case 'licenceRejected':
      case 'licenceExpires':
        return {
          label: t('remedy.updateLicence'),
          onPress: () => navigate('Licence'),
        };
      case 'ownCar':
        return {
          label: t('remedy.edit'),
          onPress: () => navigate('ListingEditor', { vehicleId }),
        };
      case 'unpaidClaim':
        return {
          label: t('remedy.settle'),
          onPress: () => navigate('Claim', { claimId }),
        };
      case 'suspended':
        return {
          label: t('remedy.support'),
          onPress: () => navigate('AskSupport'),
        };
      case 'carUnavailable':
        return { label: t('remedy.otherCar'), onPress: popToTop };
      case 'noDelivery':
      case 'deliveryTooFar':
        return {
          label: t('remedy.pickup'),
          onPress: () => popTo('Car', { vehicleId }),
        };
      default:
        return { label: t('remedy.times'), onPress: changeTimes };
    }
  };
}
