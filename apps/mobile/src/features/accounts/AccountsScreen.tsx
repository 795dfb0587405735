import { useNavigation } from '@react-navigation/native';
import { isFromFiles } from '@savings-rate/domain/records/providers';
import { ACCOUNT_TYPES, type Account, type BankLink } from '@savings-rate/domain/records/banking';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabScreen } from '../../components/Screen';
import { useTexts } from '../../i18n/texts';
import { useLedger } from '../../sync/hooks';
import { BankCard, FilesCard } from './parts/InstitutionCard';
import { accountTexts } from './texts';

function inListOrder(a: Account, b: Account): number {
  return (
    Number(a.closed) - Number(b.closed) ||
    ACCOUNT_TYPES.indexOf(a.type) - ACCOUNT_TYPES.indexOf(b.type) ||
    a.name.localeCompare(b.name)
  );
}

function needingAttentionFirst(a: BankLink, b: BankLink): number {
  return (
    Number(a.status === 'active') - Number(b.status === 'active') ||
    a.institutionName.localeCompare(b.institutionName)
  );
}

export function AccountsScreen(): ReactNode {
  const t = useTexts(accountTexts);
  const navigation = useNavigation();
  const ledger = useLedger();
  const accountsOf = (links: BankLink[]): Account[] =>
    ledger
      .all('account')
      .filter(({ linkId }) => links.some(({ id }) => id === linkId))
      .sort(inListOrder);
  const banks = ledger.all('link').filter((link) => !isFromFiles(link));
  const fromFiles = accountsOf(ledger.all('link').filter(isFromFiles));
  const link = (): void => navigation.navigate('Link');

  if (banks.length === 0 && fromFiles.length === 0) {
    return (
      <TabScreen title={t('title')}>
        <EmptyState icon="link" title={t('emptyTitle')} message={t('empty')}>
          <Button label={t('link')} onPress={link} />
        </EmptyState>
      </TabScreen>
    );
  }
  const isAnyStopped = banks.some(({ status }) => status !== 'active');
  return (
    <TabScreen title={t('title')}>
      {banks.sort(needingAttentionFirst).map((bank) => (
        <BankCard key={bank.id} link={bank} accounts={accountsOf([bank])} />
      ))}
      {fromFiles.length > 0 && <FilesCard accounts={fromFiles} />}
      <Button kind={isAnyStopped ? 'secondary' : 'primary'} icon="add" label={t('link')} onPress={link} />
    </TabScreen>
  );
}
