import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AmountField } from '../../../components/AmountField';
import { IconButton } from '../../../components/Button';
import { Chooser } from '../../../components/Chooser';
import { ErrorText } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import type { Choice } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { partTexts } from '../texts';
import type { PartLine } from './usePartLines';

interface PartLineFieldsProps<Target> {
  line: PartLine<Target>;
  number: number;
  targetLabel: string;
  choices: readonly Choice<Target>[];
  currency: string;
  signed?: boolean;
  readOnly: boolean;
  onChange: (changed: { target: Target } | { text: string }) => void;
  onRemove: (() => void) | undefined;
}

export function PartLineFields<Target>(props: PartLineFieldsProps<Target>): ReactNode {
  const { line, number, targetLabel, choices, currency, signed, readOnly, onChange, onRemove } = props;
  const t = useTexts(partTexts);
  const { label: name = targetLabel, icon } = choices.find(({ value }) => value === line.target) ?? {};
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Chooser
          title={targetLabel}
          choices={() => choices}
          value={line.target}
          onChoose={(target) => onChange({ target })}
        >
          {(control) => (
            <Touch
              aria-label={t('targetOf', { label: targetLabel, line: number, name })}
              disabled={readOnly}
              {...control}
              className="min-h-12 flex-1 flex-row items-center gap-2 rounded-tile border border-line bg-card px-3 py-1"
            >
              {icon && <Icon name={icon} size={18} tone="accent" />}
              <Text variant="label" numberOfLines={2} className="flex-1">
                {name}
              </Text>
              <Icon name="caret-down" size={11} />
            </Touch>
          )}
        </Chooser>
        <AmountField
          hideLabel
          label={t('amountOf', { line: number })}
          aria-invalid={line.error !== undefined}
          className="w-[38%]"
          {...{ currency, signed, readOnly }}
          value={line.text}
          onChangeText={(text) => onChange({ text })}
        />
        {onRemove && (
          <IconButton
            icon="close"
            className="-mx-2"
            label={t('removeLine', { line: number })}
            onPress={onRemove}
          />
        )}
      </View>
      <ErrorText>{line.error}</ErrorText>
    </View>
  );
}
