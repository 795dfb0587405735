import { localized, type Localized } from '../common/locale';
import type { Draft } from '../ledger/draft';
import { OWN_ID } from '../records/fields';
import type { Subscription } from '../records/user';

const NOTICE_ID = 'billing';

type Words = Record<'title' | 'body', Localized>;

const TRIAL_ENDED: Words = {
  title: localized('Your Pro trial has ended', 'Votre essai de Pro est terminé'),
  body: localized(
    'You are on Standard, and what you set up with Pro is kept. You can subscribe in Settings.',
    'Vous avez le forfait Standard, et ce que vous avez créé avec Pro est conservé. Vous pouvez vous abonner dans les réglages.',
  ),
};

const RENEWAL_DECLINED: Words = {
  title: localized('Your Pro renewal was declined', 'Le renouvellement de Pro a été refusé'),
  body: localized(
    'Pro ends a week after a missed payment. You can subscribe again in Settings.',
    'Pro prend fin une semaine après un paiement manqué. Vous pouvez vous réabonner dans les réglages.',
  ),
};

function newsOf(before: Subscription | undefined, after: Subscription): Words | undefined {
  if (before?.status === 'trialing' && after.status === 'none') return TRIAL_ENDED;
  const hasLapsed = before?.status === 'active' && (after.status === 'past_due' || after.status === 'none');
  return hasLapsed ? RENEWAL_DECLINED : undefined;
}

/** Stores a subscription, with a notice of what happened to it that the user did not ask for. */
export function putSubscription(draft: Draft, subscription: Subscription, now: number): void {
  const { locale } = draft.ledger.profile;
  const news = newsOf(draft.get('subscription', OWN_ID), subscription);
  draft.put('subscription', subscription);
  if (news)
    draft.put('notice', {
      id: NOTICE_ID,
      title: news.title[locale],
      body: news.body[locale],
      createdAt: now,
    });
  else if (subscription.status === 'active') draft.remove('notice', NOTICE_ID);
}
