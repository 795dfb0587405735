import { Refusal } from '@savings-rate/domain/common/refusal';
import axios, { isAxiosError } from 'axios';
import { commonTexts } from '../i18n/common';
import { currentLocale, translator } from '../i18n/texts';
import { device } from './device';
import { serverUrl } from './preferences';
import { endSession, useSession, type Ending } from './session';

const TIMEOUT_MS = 20_000;

/** Calls our server as the signed-in user, in their language. Edits go through `submit` instead. */
export const api = axios.create({ timeout: TIMEOUT_MS });

function bearer(): string | undefined {
  const { user } = useSession.getState();
  return user ? `Bearer ${user.token}` : undefined;
}

api.interceptors.request.use(
  (request) => {
    request.baseURL = serverUrl();
    request.headers.set('Authorization', bearer()).set('Accept-Language', currentLocale());
    return request;
  },
  null,
  // A request belongs to whoever is signed in at the call, not a moment later.
  { synchronous: true },
);

api.interceptors.response.use(null, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    const sentAs = error.config?.headers.Authorization;
    const isDeleted = problemOf(error).code === 'account_deleted';
    if (sentAs && sentAs === bearer()) endSession(isDeleted ? 'deleted' : 'expired');
  }
  throw error;
});

export interface Problem {
  /** The server's code; `offline` when it did not answer. */
  code: string;
  /** In the user's language. */
  message: string;
  status?: number;
}

export function unreachableText(): string {
  const t = translator(commonTexts);
  return device.choosesServer ? t('cannotReach', { address: serverUrl() }) : t('needsConnection');
}

/** What to tell the user about a failed call or a Refusal. */
export function problemOf(error: unknown): Problem {
  const t = translator(commonTexts);
  if (error instanceof Refusal) return { code: error.code, message: error.text[currentLocale()] };
  if (!isAxiosError<Partial<Problem> | undefined>(error)) return { code: 'unknown', message: t('failed') };
  if (!error.response) return { code: 'offline', message: unreachableText() };
  const { status, data } = error.response;
  return { code: data?.code ?? 'unknown', message: data?.message ?? t('failed'), status };
}

/** Ends the session here at once, and on the server if it can be reached. */
export function signOut(ending: Ending = 'left'): void {
  api.post('/auth/sign-out', {}).catch(() => undefined);
  endSession(ending);
}
