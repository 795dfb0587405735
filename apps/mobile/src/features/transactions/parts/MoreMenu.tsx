import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useProGate } from '../../../components/useProGate';
import { ListRow } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useTexts } from '../../../i18n/texts';
import { listTexts } from '../texts';

/** Subscriptions, and a way to select rows for those who cannot long-press. */
export function MoreMenu({ onSelect }: { onSelect: () => void }): ReactNode {
  const t = useTexts(listTexts);
  const navigation = useNavigation();
  const { locked, gate } = useProGate();
  const [open, setOpen] = useState(false);
  const closingFor = (action: () => void) => (): void => {
    setOpen(false);
    action();
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('more')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('title')} onClose={() => setOpen(false)}>
          <View>
            <ListRow
              bare
              chevron
              icon="repeat"
              title={t('subscriptions')}
              detail={t('subscriptionsDetail')}
              locked={locked}
              onPress={closingFor(gate(() => navigation.navigate('RecurringCharges')))}
            />
            <ListRow
              bare
              icon="checkmark-done"
              title={t('select')}
              detail={t('selectDetail')}
              locked={locked}
              onPress={closingFor(onSelect)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
