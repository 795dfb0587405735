import { CHANNELS, type AlertRule, type Channel } from '@savings-rate/domain/records/alerts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { useProGate } from '../../../components/useProGate';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { useProfile } from '../../../sync/hooks';
import { alertTexts } from '../texts';
import { PhoneSheet } from './PhoneSheet';

/** Choosing text messages for the first time leads through verifying a phone. */
export function ChannelPills({ rule: { id, channels } }: { rule: AlertRule }): ReactNode {
  const t = useTexts(alertTexts);
  const { gate } = useProGate();
  const hasPhone = useProfile().phoneEnding !== undefined;
  const [isVerifying, setIsVerifying] = useState(false);

  function toggle(channel: Channel): void {
    const others = channels.filter((other) => other !== channel);
    submit('setAlertRule', { id, channels: channels.includes(channel) ? others : [...others, channel] });
  }

  function endVerifying(isVerified: boolean): void {
    setIsVerifying(false);
    if (isVerified) toggle('sms');
  }

  return (
    <View className="gap-0.5 py-2">
      <Text aria-hidden variant="label" tone="muted">
        {t('channels')}
      </Text>
      <View role="group" aria-label={t('channelsOf', { rule: t(id) })} className="flex-row flex-wrap gap-x-2">
        {CHANNELS.map((channel) => {
          const isOn = channels.includes(channel);
          return (
            <Pill
              key={channel}
              role="checkbox"
              aria-checked={isOn}
              selected={isOn}
              icon={isOn ? 'checkmark' : undefined}
              label={t(channel)}
              onPress={gate(() => (channel === 'sms' && !hasPhone ? setIsVerifying(true) : toggle(channel)))}
            />
          );
        })}
      </View>
      {isVerifying && <PhoneSheet onEnd={endVerifying} />}
    </View>
  );
}
