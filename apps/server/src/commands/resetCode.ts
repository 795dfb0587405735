import { emailField } from '@savings-rate/domain/account/credentials';
import { userWithEmail } from '../features/auth/users';
import { issueCode } from '../features/recovery/codes';
import { SetupError, type Settings } from '../platform/settings';
import { withServerData } from './serverData';

export function resetCode(settings: Settings, address: string): Promise<void> {
  return withServerData(settings, async (platform) => {
    const email = emailField.safeParse(address).data;
    const userId = email && (await userWithEmail(platform, email));
    if (!email || !userId) throw new SetupError(`No account has the address ${address}.`);
    console.log(await issueCode(platform, userId, email));
  });
}
