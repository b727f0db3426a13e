import { httpsCallable } from 'firebase/functions';
import { v4 as uuid } from 'uuid';
import type { ActionName, InputOf } from '@domain/api';
import type { ActionReply, ActionRequest } from '@domain/api/envelope';
import { SECOND } from '@domain/time';
import type { Backend } from './backend.service';
import { refusalOf } from './failure';

/** Longer than the 20 s that the server gives a car to answer. */
const PATIENCE = 30 * SECOND;
const UPLOAD_PATIENCE = 120 * SECOND;

/** Calls the server, and once more with the same request id if no answer comes. */
export async function callServer<Name extends ActionName>(
  { functions }: Backend,
  action: Name,
  input: InputOf<Name>,
  requestId = uuid(),
) {
  const send = httpsCallable<ActionRequest<Name>, ActionReply<Name>>(
    functions,
    'api',
    {
      timeout: action === 'photo.upload' ? UPLOAD_PATIENCE : PATIENCE,
    },
  );
  const request = { action, requestId, input };
  const { data } = await send(request).catch(error =>
    refusalOf(error).code === 'noAnswer'
      ? send(request)
      : Promise.reject(error),
  );
  return data;
}
