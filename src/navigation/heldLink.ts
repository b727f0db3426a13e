import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

const links = {
  membersAreShown: false,
  launchWasFollowed: false,
  held: null as string | null,
};

/** Keeps a link that comes while the screens that it leads to are out of reach. */
export function useHeldLinks() {
  useEffect(() => {
    const listener = Linking.addEventListener('url', ({ url }) => {
      links.held = links.membersAreShown ? null : url;
    });
    return () => {
      listener.remove();
      // Android can launch the app again without reloading its code.
      links.launchWasFollowed = false;
    };
  }, []);
}

/** Gives the link that members' screens open at; the launch's counts only once. */
export function useOpeningLink() {
  const [{ held, launchWasFollowed }] = useState({ ...links });
  useEffect(() => {
    links.held = null;
    links.launchWasFollowed = links.membersAreShown = true;
    return () => {
      links.membersAreShown = false;
    };
  }, []);
  return held || !launchWasFollowed
    ? () => held ?? Linking.getInitialURL()
    : null;
}
