import { accountNameField, MAX_ACCOUNT_NAME_LENGTH } from '@savings-rate/domain/edits/accounts';
import { ACCOUNT_TYPES, type Account } from '@savings-rate/domain/records/banking';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/Field';
import { ChoicePills } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { changedFields } from '../../../core/changedFields';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { accountTexts } from '../texts';

interface AccountFormProps {
  account: Account;
  /** A bank states its accounts' currency, where a file may not. */
  fromFiles: boolean;
  onClose: () => void;
}

export function AccountForm({ account, fromFiles, onClose }: AccountFormProps): ReactNode {
  const t = useTexts(accountTexts);
  const common = useTexts(commonTexts);
  const [initial] = useState(account);
  const [name, setName] = useState(account.name);
  const [type, setType] = useState(account.type);
  const [currency, setCurrency] = useState(account.currency);
  const isNamed = accountNameField.safeParse(name).success;
  const changes = changedFields(initial, { name, type, currency });
  const isChanged = Object.keys(changes).length > 0;

  function save(): void {
    if (isNamed && (!isChanged || submit('editAccount', { id: account.id, ...changes }))) onClose();
  }

  const types = ACCOUNT_TYPES.map((value) => ({ value, label: t(value) }));
  const currencies = [...new Set(['USD', 'CAD', account.currency])].map((value) => ({ value, label: value }));
  return (
    <Sheet title={t('edit')} dirty={isChanged} onClose={onClose}>
      <TextField
        label={t('name')}
        value={name}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        error={isNamed ? undefined : t('nameMissing')}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <ChoicePills label={t('type')} choices={types} value={type} onChange={setType} />
      {fromFiles && (
        <ChoicePills label={t('currency')} choices={currencies} value={currency} onChange={setCurrency} />
      )}
      <Button label={common('save')} onPress={save} />
    </Sheet>
  );
}
