import { deleteAccountSchema } from '@savings-rate/domain/account/recovery';
import type { Feature } from '../../feature';
import { doneSchema } from '../../platform/http/openApi';
import { provePassword, wrongPassword } from '../auth/attempts';
import { deleteUser } from '../auth/users';
import { revokeLinks } from '../links/revoke';

export const deleteAccountFeature: Feature = {
  routes(app, services) {
    const schema = {
      summary: 'Revoke the user’s bank links and delete all of their data',
      body: deleteAccountSchema,
      response: { 200: doneSchema },
    };
    app.delete('/account', { schema }, async (request) => {
      if (!(await provePassword(services, request, request.body.password))) throw wrongPassword();
      await revokeLinks(services, request.userId);
      await deleteUser(services, request.userId);
      return {};
    });
  },
};
