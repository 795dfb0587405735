import type { EditDefinition } from '@savings-rate/domain/edits/define';
import { parseOrRefuse } from '@savings-rate/domain/common/refusal';
import { EDITS, MADE_AT_HEADER, pathFieldsOf, type EditName } from '@savings-rate/domain/edits/edits';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { doneSchema } from '../../platform/http/openApi';
import { applyEdit } from './applyEdit';

const headersSchema = z.looseObject({
  'idempotency-key': z.string().optional(),
  [MADE_AT_HEADER]: z.coerce.number().int().min(0).optional().describe('When a queued edit was made'),
});

function shapeWhere(edit: EditDefinition, inPath: boolean): z.ZodRawShape {
  const pathFields = pathFieldsOf(edit);
  return Object.fromEntries(
    Object.entries(edit.input.shape).filter(([field]) => pathFields.includes(field) === inPath),
  );
}

/** One route for each edit that the domain defines. */
export const editsFeature: Feature = {
  routes(app, services) {
    for (const [name, edit] of Object.entries(EDITS) as [EditName, EditDefinition][]) {
      const bodyShape = shapeWhere(edit, false);
      app.route({
        method: edit.method,
        url: edit.path,
        schema: {
          summary: edit.summary,
          operationId: name,
          headers: headersSchema,
          params: z.object(shapeWhere(edit, true)),
          ...(Object.keys(bodyShape).length > 0 && { body: z.strictObject(bodyShape) }),
          response: { 200: doneSchema },
        },
        // The domain checks the input as a whole, as it does on the device.
        validatorCompiler: () => () => true,
        async handler({ userId, body, params, headers }) {
          const input = { ...(body as object), ...params };
          const { 'idempotency-key': idempotencyKey, [MADE_AT_HEADER]: madeAt } = parseOrRefuse(
            headersSchema,
            headers,
          );
          await applyEdit(services, userId, { name, input, idempotencyKey, madeAt });
          return {};
        },
      });
    }
  },
};
