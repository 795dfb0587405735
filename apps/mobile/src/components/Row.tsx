import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../theme/icons';
import { SHADOWS } from '../theme/theme';
import { Icon, IconTile } from './Icon';
import { ProLock } from './ProLock';
import { Text, type TextTone } from './Text';
import { Touch, type TouchProps } from './Touch';

type RowFrameProps = Omit<TouchProps, 'children' | 'style'>;

/** A row is a control only when it does something. */
function RowFrame(props: RowFrameProps & { raised?: boolean; children: ReactNode }): ReactNode {
  const { raised, className = '', ...rest } = props;
  const shared = {
    className: `flex-row items-center ${className}`,
    style: raised ? SHADOWS.faint : undefined,
  };
  if (rest.onPress) return <Touch {...shared} {...rest} />;
  return (
    <View {...shared} testID={rest.testID}>
      {rest.children}
    </View>
  );
}

export interface ListRowProps extends RowFrameProps {
  title: string;
  titleTone?: TextTone;
  /** The muted line under the title. */
  detail?: string;
  icon?: IconName;
  /** An amount or a setting's current value, at the right. */
  value?: string;
  valueTone?: TextTone;
  /** In place of the icon, and after the value. */
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  locked?: boolean;
  /** No border of its own, for use inside a card or a sheet. */
  bare?: boolean;
  highlighted?: boolean;
  /** Cuts a long title and detail to one line each, so that a long list has even rows. */
  singleLine?: boolean;
  /** Puts the value beside the title, so that a long detail runs under both. */
  wideDetail?: boolean;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleTone, detail, icon, value, valueTone, leading, trailing, chevron, ...others } = props;
  const { locked, bare, highlighted, singleLine, wideDetail, className = '', ...rest } = others;
  const colours = highlighted ? 'border-accent bg-tint' : 'border-line bg-card';
  const frame = bare
    ? 'min-h-[52px] rounded-lg py-1.5'
    : `min-h-[60px] rounded-control border px-3 py-2.5 ${colours}`;
  const lines = singleLine ? 1 : undefined;
  const heading = (
    <Text variant="strong" tone={titleTone} numberOfLines={lines} className="shrink">
      {title}
    </Text>
  );
  const figure = value !== undefined && (
    <Text variant="strong" tone={valueTone} className={wideDetail ? '' : 'max-w-[50%] text-right'}>
      {value}
    </Text>
  );
  return (
    <RowFrame raised={!bare} className={`gap-3 ${frame} ${className}`} {...rest}>
      {leading ?? (icon && <IconTile name={icon} />)}
      <View className="flex-1">
        {wideDetail ? (
          <View className="flex-row justify-between gap-2">
            {heading}
            {figure}
          </View>
        ) : (
          heading
        )}
        {detail ? (
          <Text variant="caption" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {!wideDetail && figure}
      {locked && <ProLock />}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={16} />}
    </RowFrame>
  );
}

export interface FigureRowProps extends RowFrameProps {
  label: string;
  /** A muted line under the label. */
  note?: string;
  value: string;
  valueTone?: TextTone;
  /** For a total. */
  strong?: boolean;
  /** Keeps no room for a chevron, in a card where no figure opens anything. */
  flush?: boolean;
}

/** A labelled figure inside a card, with a chevron when it opens something. Figures line up either way. */
export function FigureRow(props: FigureRowProps): ReactNode {
  const { label, note, value, valueTone, strong, flush, ...rest } = props;
  return (
    <RowFrame className="min-h-11 gap-2 rounded-lg py-1" {...rest}>
      <View className="flex-1">
        <Text variant={strong ? 'strong' : 'body'}>{label}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      <Text variant="strong" tone={valueTone} className="max-w-[60%] text-right">
        {value}
      </Text>
      {!flush && <View className="w-4">{rest.onPress && <Icon name="chevron-forward" size={16} />}</View>}
    </RowFrame>
  );
}

export interface SwitchRowProps extends Pick<ListRowProps, 'detail' | 'icon' | 'locked' | 'disabled'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** For use inside a card or a sheet. The whole row is the switch. */
export function SwitchRow({ label, value, onChange, ...rest }: SwitchRowProps): ReactNode {
  const track = value ? 'items-end border-accent bg-accent' : 'items-start border-muted bg-card';
  return (
    <ListRow
      bare
      role="switch"
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      trailing={
        <View className={`h-[30px] w-[50px] justify-center rounded-full border-2 px-0.5 ${track}`}>
          <View
            className={`rounded-full ${value ? 'h-[22px] w-[22px] bg-white' : 'mx-0.5 h-4 w-4 bg-muted'}`}
          />
        </View>
      }
      {...rest}
    />
  );
}
