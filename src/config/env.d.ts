declare module '@env' {
  export const FIREBASE_API_KEY: string | undefined;
  export const FIREBASE_PROJECT_ID: string | undefined;
  export const FIREBASE_APP_ID: string | undefined;
  export const FUNCTIONS_URL: string | undefined;
  export const CARD_TOKENS_URL: string | undefined;
  export const CARD_TOKENS_KEY: string | undefined;
  export const LINK_HOST: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
  export const GOOGLE_WEB_CLIENT_ID: string | undefined;
  export const SENTRY_DSN: string | undefined;
}
