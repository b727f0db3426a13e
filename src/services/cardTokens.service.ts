import { withTimeout } from 'es-toolkit';
import type { CardDetails } from '@domain/cards';
import { Refused } from '@domain/refusal';
import { SECOND } from '@domain/time';
import type { Backend } from './backend.service';

const PATIENCE = 20 * SECOND;
const CARD_REFUSED = [400, 402, 422];

/** Sends a card straight to the processor, which gives a token in its place. */
export async function tokeniseCard({ settings }: Backend, card: CardDetails) {
  const { url, key } = settings.cardTokens;
  const send = () =>
    fetch(url, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${key}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(card),
    });
  const response = await withTimeout(send, PATIENCE).catch(() => {
    throw new Refused('serviceDown');
  });
  if (!response.ok) {
    throw new Refused(
      CARD_REFUSED.includes(response.status) ? 'cardDeclined' : 'serviceDown',
    );
  }
  const { token } = (await response.json()) as { token: string };
  return token;
}
