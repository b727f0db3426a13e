import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Refused } from '@domain/refusal';
import { useFormat } from '@/hooks/useFormat';
import { useTask } from '@/hooks/useTask';
import { useBackend, useDevice } from '@/providers/outside';
import { startSession } from '@/services/session.service';
import { useAppDispatch } from '@/store/hooks';
import { perform } from '@/store/outside';

export function usePlatformSignIn() {
  const backend = useBackend();
  const { platformSignIn, reportCrash } = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { locale } = useFormat();
  const { provider } = platformSignIn;
  // Apple gives the name only once, even if that try then fails.
  const name = useRef('');

  const task = useTask(async () => {
    const credential = await platformSignIn.start().catch(error => {
      reportCrash(error);
      throw new Refused('platformUnavailable');
    });
    if (!credential) {
      return;
    }
    name.current = credential.name ?? name.current;
    const { idToken, nonce = null, authorizationCode } = credential;
    const proof = {
      provider,
      idToken,
      nonce,
      name: name.current,
      ...(authorizationCode && { authorizationCode }),
    };
    const answer = await dispatch(
      perform('signIn.withPlatform', { proof, locale }),
    );
    if ('token' in answer) {
      await startSession(backend, answer.token);
      return;
    }
    const email = answer.emailToProve;
    await dispatch(perform('signIn.sendCode', { email, locale }));
    navigation.navigate('Code', { email, proof });
  });
  return { ...task, provider };
}
