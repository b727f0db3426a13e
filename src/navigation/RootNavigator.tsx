import { useEffect } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { MeContext, useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';
import { useIsOutdated } from '@/modules/account/hooks/useIsOutdated';
import { useLocaleInStep } from '@/modules/account/hooks/useLocaleInStep';
import { licenceStep } from '@/modules/account/licenceStep';
import {
  detailsStepScreens,
  licenceStepScreens,
  signedOutScreens,
} from '@/modules/account/navigation';
import { OpeningScreen } from '@/modules/account/screens/OpeningScreen';
import { OutdatedScreen } from '@/modules/account/screens/OutdatedScreen';
import { WelcomeScreen } from '@/modules/account/screens/WelcomeScreen';
import { erasureScreens } from '@/modules/erasure/navigation';
import { useBackend } from '@/providers/outside';
import { UploadWorker } from '@/providers/UploadWorker';
import { endSession } from '@/services/session.service';
import { useAppSelector } from '@/store/hooks';
import { MemberNavigator } from './MemberNavigator';
import { StackNavigator } from './StackNavigator';

// Someone who will not accept the terms has an account to delete all the same.
const joiningScreens = { ...detailsStepScreens, ...erasureScreens };

function SignedIn() {
  const me = useMe();
  const [asksForLicence] = useDraft(licenceStep);
  useLocaleInStep();
  if (me.termsAcceptedAt === null) {
    return <StackNavigator screens={joiningScreens} />;
  }
  return asksForLicence && !me.licence ? (
    <StackNavigator screens={licenceStepScreens}>
      <UploadWorker />
    </StackNavigator>
  ) : (
    <MemberNavigator />
  );
}

export function RootNavigator() {
  const backend = useBackend();
  const userId = useAppSelector(state => state.session.userId);
  const welcomed = useAppSelector(state => state.preferences.welcomed);
  const me = useRecord('users', userId, { keep: true });
  const isOutdated = useIsOutdated();

  const isDeleted = !!userId && me.data === null;
  useEffect(() => {
    if (isDeleted) {
      void endSession(backend);
    }
  }, [backend, isDeleted]);

  if (isOutdated) {
    return <OutdatedScreen />;
  }
  if (!userId) {
    return welcomed ? (
      <StackNavigator screens={signedOutScreens} />
    ) : (
      <WelcomeScreen />
    );
  }
  return me.data ? (
    <MeContext value={me.data} key={me.data.id}>
      <SignedIn />
    </MeContext>
  ) : (
    <OpeningScreen refusal={me.refusal} retry={me.retry} />
  );
}
