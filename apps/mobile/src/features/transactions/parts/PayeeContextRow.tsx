import { countOutsideContext } from '@savings-rate/domain/transactions/payeeContext';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { useProGate } from '../../../components/useProGate';
import { SwitchRow } from '../../../components/Row';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { useLedger } from '../../../sync/hooks';
import { detailTexts } from '../texts';

/** Once a row has been given a context, the offer to keep it for its payee. */
export function PayeeContextRow({ id }: { id: string }): ReactNode {
  const [t, common, ledger] = [useTexts(detailTexts), useTexts(commonTexts), useLedger()];
  const { locked, gate } = useProGate();
  const row = ledger.require('transaction', id);
  const { payee, payeeKey, payeeContextId, contextId = 'personal' } = row;
  if (!payeeContextId && (contextId === 'personal' || !payeeKey)) return null;
  const isKept = payeeContextId === contextId;
  const count = isKept && !locked ? countOutsideContext(ledger, row, contextId) : 0;
  return (
    <>
      <SwitchRow
        label={t('keepContext', { context: common(contextId), payee })}
        value={isKept}
        locked={locked}
        onChange={gate(() => submit('setPayeeContext', { id, contextId: isKept ? null : contextId }))}
      />
      {count > 0 && (
        <Button
          kind="quiet"
          className="self-start"
          label={t('changeOthers', { count })}
          onPress={() => submit('setPayeeContext', { id, contextId, wholePayee: true })}
        />
      )}
    </>
  );
}
