import { Linking } from 'react-native';
import { renderHook } from '@testing-library/react-native';
import { useHeldLinks, useOpeningLink } from '@/navigation/heldLink';

function launch() {
  Linking.getInitialURL.mockResolvedValue('kerbkey://cars/launch');
  Linking.addEventListener.mockReturnValue({ remove() {} });
  return renderHook(useHeldLinks);
}

const follow = url => Linking.addEventListener.mock.lastCall[1]({ url });

/** Signs in and out again, and gives the link that the app opened at. */
async function visit(meanwhile = () => {}) {
  const { result, unmount } = renderHook(useOpeningLink);
  const link = await result.current?.();
  meanwhile();
  unmount();
  return link;
}

test('the link that launched the app opens once for each launch', async () => {
  const app = launch();
  expect(await visit()).toBe('kerbkey://cars/launch');
  expect(await visit()).toBeUndefined();
  app.unmount();
  launch();
  expect(await visit()).toBe('kerbkey://cars/launch');
});

test('only a link that comes while signed out waits for the sign-in', async () => {
  launch();
  follow('kerbkey://trips/1');
  expect(await visit(() => follow('kerbkey://trips/2'))).toBe(
    'kerbkey://trips/1',
  );
  expect(await visit()).toBeUndefined();
});
