import Joi from 'joi';
import type { environment } from './environment';
import type { Settings } from './settings';

type Environment = typeof environment;

const text = Joi.string().trim().empty('');
const secureUrl = text.uri({ scheme: 'https' });

const schema = Joi.object<Record<keyof Environment, string>>({
  FIREBASE_API_KEY: text.required(),
  FIREBASE_PROJECT_ID: text.required(),
  FIREBASE_APP_ID: text.required(),
  FUNCTIONS_URL: secureUrl.replace(/\/+$/, '').required(),
  CARD_TOKENS_URL: secureUrl.required(),
  CARD_TOKENS_KEY: text.required(),
  LINK_HOST: text.lowercase().hostname().default(''),
});

/** Throws one error that names every missing or malformed setting. */
export function readSettings(given: Environment, appVersion: string): Settings {
  const result = schema.validate(given, { abortEarly: false });
  if (result.error) {
    throw new Error(
      `Kerbkey is not set up: ${result.error.message}. Correct .env (see .env.example) and build again.`,
    );
  }
  const { value } = result;
  const webLinks = value.LINK_HOST ? [`https://${value.LINK_HOST}/`] : [];
  return {
    firebase: {
      apiKey: value.FIREBASE_API_KEY,
      projectId: value.FIREBASE_PROJECT_ID,
      appId: value.FIREBASE_APP_ID,
    },
    functionsUrl: value.FUNCTIONS_URL,
    cardTokens: { url: value.CARD_TOKENS_URL, key: value.CARD_TOKENS_KEY },
    linkPrefixes: [...webLinks, 'kerbkey://'],
    appVersion,
  };
}
