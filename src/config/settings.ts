/** What the operator sets for one build of the app. */
export type Settings = {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** Where the Cloud Functions answer, with no trailing slash. */
  functionsUrl: string;
  /** The card processor's tokenising address and its publishable key. */
  cardTokens: { url: string; key: string };
  /** Starts of the links that open a car or a trip, such as `kerbkey://`. */
  linkPrefixes: string[];
  appVersion: string;
};
