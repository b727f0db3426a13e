import { Loaded } from '@/components/Loaded/Loaded';
import { MeContext } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';
import { signedOutScreens } from '@/modules/account/navigation';
import { useAppSelector } from '@/store/hooks';
import { MemberNavigator } from './MemberNavigator';
import { StackNavigator } from './StackNavigator';

export function RootNavigator() {
  const userId = useAppSelector(state => state.session.userId);
  const me = useRecord('users', userId, { keep: true });
  if (!userId) {
    return <StackNavigator screens={signedOutScreens} />;
  }
  return (
    <Loaded source={me}>
      {user => (
        <MeContext value={user} key={user.id}>
          <MemberNavigator />
        </MeContext>
      )}
    </Loaded>
  );
}
