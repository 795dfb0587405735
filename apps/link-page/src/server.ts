import type { StatementsProblem } from '@savings-rate/domain/linking/statements';
import { t } from './texts';

/** A refusal, a question or a failure, with its message in the user's language. */
export class Problem extends Error {
  constructor(readonly reply: StatementsProblem) {
    super(reply.message);
  }
}

/** Posts to one of this ticket's routes. `fetch` cannot tell how much of an upload has gone. */
export function post<Reply>(route: string, body: object, onSent?: (share: number) => void): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', `${location.pathname}/${route}`);
    request.responseType = 'json';
    request.upload.onprogress = ({ loaded, total }) => onSent?.(loaded / total);
    request.onloadend = () => {
      const reply = request.response as Partial<StatementsProblem> | null;
      if (request.status === 200 && reply) resolve(reply as Reply);
      else reject(new Problem({ code: 'unreachable', message: t('unreachable'), ...reply }));
    };
    if (body instanceof FormData) return request.send(body);
    request.setRequestHeader('content-type', 'application/json');
    request.send(JSON.stringify(body));
  });
}
