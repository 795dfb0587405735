import type { SignedIn } from '@savings-rate/domain/account/credentials';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { device } from './device';

/** After `expired`, waiting edits are kept for the same user's next sign-in. Otherwise nothing is. */
export type Ending = 'expired' | 'left' | 'deleted';

interface Session {
  user: SignedIn | null;
  ending: Ending | null;
}

export const useSession = create<Session>()(
  persist((): Session => ({ user: null, ending: null }), {
    name: 'savings-rate.session',
    storage: createJSONStorage(device.secrets),
    partialize: ({ user }) => ({ user }),
  }),
);

/** Also takes a new token for the user who is already signed in. */
export function startSession({ token, userId }: SignedIn): void {
  useSession.setState({ user: { token, userId }, ending: null });
}

/** Returns to sign-in without telling the server. */
export function endSession(ending: Ending): void {
  useSession.setState({ user: null, ending });
  if (ending !== 'expired') device.forgetLocation();
}
