import { isFaithful, LONGEST_BODY } from '@savings-rate/domain/advice/rewording';
import type { Finding } from '@savings-rate/domain/advice/finances';
import { NAME_SLOT } from '@savings-rate/domain/advice/words';
import type { Locale } from '@savings-rate/domain/common/locale';
import { z } from 'zod';

export interface Model {
  url: string;
  name: string | undefined;
  timeoutMs: number;
}

const LANGUAGES: Readonly<Record<Locale, string>> = { en: 'English', 'fr-CA': 'Canadian French' };

const replySchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});

const instructions = (locale: Locale, title: string): string =>
  `You word a card titled “${title}” in an app about saving money. Rewrite the user's text in warm, plain ` +
  `${LANGUAGES[locale]}, in at most ${LONGEST_BODY} characters. Keep every figure, month and word of direction ` +
  `as it is written and in the same order, keep ${NAME_SLOT} where it appears, and add no figure or fact. Reply with the text alone.`;

/** The setting may be the endpoint itself, or the API's base, such as `http://host/v1`. */
function endpointOf(setting: string): URL {
  const url = new URL(setting);
  const path = url.pathname.replace(/\/$/, '') || '/v1';
  url.pathname = path.endsWith('/completions') ? path : `${path}/chat/completions`;
  return url;
}

/** The model's wording of a card's body. Throws when it is slow, fails or changes a fact. */
export async function reword(model: Model, locale: Locale, { title, body }: Finding): Promise<string> {
  const reply = await fetch(endpointOf(model.url), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    redirect: 'error',
    signal: AbortSignal.timeout(model.timeoutMs),
    body: JSON.stringify({
      model: model.name,
      max_tokens: LONGEST_BODY,
      messages: [
        { role: 'system', content: instructions(locale, title) },
        { role: 'user', content: body },
      ],
    }),
  });
  if (!reply.ok) throw new Error(`It answered ${reply.status}.`);
  // A parser's own message would quote the reply, and with it the user's figures, in the log.
  const parsed = replySchema.safeParse(await reply.json().catch(() => undefined));
  const text = parsed.data?.choices[0]?.message.content.trim().replace(/\s*\n\s*/g, ' ');
  if (!text) throw new Error('Its answer was not a chat completion.');
  if (!isFaithful(body, text))
    throw new Error('Its wording was too long or changed a figure or a direction.');
  return text;
}
