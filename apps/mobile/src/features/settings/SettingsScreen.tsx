import { HOME_CURRENCIES } from '@savings-rate/domain/common/money';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/Chooser';
import { confirm } from '../../components/confirm';
import { IconTile } from '../../components/Icon';
import { ListRow, SwitchRow } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { signOut } from '../../core/api';
import { THEME_CHOICES, usePreferences } from '../../core/preferences';
import { commonTexts, LANGUAGE_CHOICES } from '../../i18n/common';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { submit } from '../../sync/actions';
import { useProfile, useWaitingCount } from '../../sync/hooks';
import { AlertsRow } from '../alerts/AlertsRow';
import { BillingRow } from '../billing/BillingRow';
import { useBiometricLock } from '../lock/useBiometricLock';
import { ExportSheet } from './parts/ExportSheet';
import { settingsTexts } from './texts';

function DisplayCard(): ReactNode {
  const t = useTexts(settingsTexts);
  const profile = useProfile();
  return (
    <Card tight>
      <ChoiceRow
        icon="language"
        title={t('language')}
        choices={LANGUAGE_CHOICES}
        value={profile.locale}
        onChoose={(locale) => submit('editProfile', { locale })}
      />
      <ChoiceRow
        icon="cash"
        title={t('homeCurrency')}
        note={t('homeCurrencyNote')}
        choices={HOME_CURRENCIES.map((value) => ({ value, label: value, detail: t(value) }))}
        value={profile.homeCurrency}
        onChoose={(homeCurrency) => submit('editProfile', { homeCurrency })}
      />
      <ChoiceRow
        icon="contrast"
        title={t('theme')}
        choices={THEME_CHOICES.map((value) => ({ value, label: t(value) }))}
        value={usePreferences((preferences) => preferences.theme)}
        onChoose={(theme) => usePreferences.setState({ theme })}
      />
    </Card>
  );
}

function SignOutRow(): ReactNode {
  const t = useTexts(settingsTexts);
  const count = useWaitingCount();
  async function leave(): Promise<void> {
    const question = {
      title: t('signOutTitle'),
      message: t('unsent', { count }),
      confirmLabel: t('signOut'),
    };
    if (count === 0 || (await confirm(question))) signOut();
  }
  return (
    <ListRow
      bare
      singleLine
      icon="log-out"
      title={t('signOut')}
      detail={useProfile().email}
      onPress={() => void leave()}
    />
  );
}

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  const t = useTexts(settingsTexts);
  const lock = useBiometricLock();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <StackScreen title={useTexts(commonTexts)('settings')}>
      <DisplayCard />
      <Card tight>
        <AlertsRow />
        <BillingRow />
      </Card>
      <Card tight>
        {lock.available && (
          <SwitchRow
            icon="finger-print"
            label={t('lock')}
            detail={t('lockNote')}
            value={lock.enabled}
            onChange={(enabled) => void lock.setEnabled(enabled)}
          />
        )}
        <ListRow
          bare
          chevron
          icon="key"
          title={t('changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow bare chevron icon="download" title={t('export')} onPress={() => setIsExporting(true)} />
      </Card>
      <Card tight>
        <SignOutRow />
        <ListRow
          bare
          chevron
          leading={<IconTile name="trash" tone="bad" />}
          title={t('deleteAccount')}
          titleTone="bad"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </StackScreen>
  );
}
