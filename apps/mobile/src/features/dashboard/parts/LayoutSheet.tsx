import type { Widget } from '@savings-rate/domain/records/layout';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow, SwitchRow } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { dashboardTexts } from '../texts';

interface LayoutSheetProps {
  widgets: readonly Widget[];
  onClose: () => void;
}

const HANDLE = { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' } as const;

interface Drag {
  from: number;
  distance: number;
}

function moved(widgets: readonly Widget[], from: number, to: number): Widget[] {
  const reordered = [...widgets];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}

/** Cards are reordered by their handle or their arrows. Each change is saved at once. */
export function LayoutSheet({ widgets, onClose }: LayoutSheetProps): ReactNode {
  const t = useTexts(dashboardTexts);
  const [drag, setDrag] = useState<Drag>();
  const [rowHeight, setRowHeight] = useState(56);
  const last = widgets.length - 1;

  const targetOf = ({ from, distance }: Drag): number =>
    Math.min(last, Math.max(0, from + Math.round(distance / rowHeight)));

  function move(from: number, to: number): void {
    if (from !== to) submit('setLayout', { widgets: moved(widgets, from, to) });
  }

  function offsetOf(widget: Widget, index: number): number {
    if (!drag) return 0;
    if (index !== drag.from)
      return (moved(widgets, drag.from, targetOf(drag)).indexOf(widget) - index) * rowHeight;
    return Math.min((last - index) * rowHeight, Math.max(-index * rowHeight, drag.distance));
  }

  function row(widget: Widget, index: number): ReactNode {
    const { key, visible } = widget;
    const name = t(key);
    const pan = Gesture.Pan()
      .withTestId(`drag-${key}`)
      .runOnJS(true)
      .minDistance(2)
      .onUpdate(({ translationY }) => setDrag({ from: index, distance: translationY }))
      .onEnd(
        ({ translationY }, done) => done && move(index, targetOf({ from: index, distance: translationY })),
      )
      .onFinalize(() => setDrag(undefined));
    const show = (shown: boolean): boolean =>
      submit('setLayout', {
        widgets: widgets.map((some) => (some === widget ? { key, visible: shown } : some)),
      });
    return (
      <View
        key={key}
        className={`min-h-14 flex-row items-center rounded-control ${drag?.from === index ? 'z-10 bg-tint' : ''}`}
        style={{ transform: [{ translateY: offsetOf(widget, index) }] }}
        onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}
      >
        <GestureDetector gesture={pan}>
          <View testID={`drag-${key}`} collapsable={false} style={HANDLE}>
            <Icon name="reorder-three" size={24} />
          </View>
        </GestureDetector>
        <View className="flex-1 pr-1">
          {key === 'rate' ? (
            <ListRow bare title={name} detail={t('alwaysShown')} />
          ) : (
            <SwitchRow label={name} value={visible} onChange={show} />
          )}
        </View>
        <IconButton
          icon="arrow-up"
          label={t('moveUp', { name })}
          disabled={index === 0}
          onPress={() => move(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('moveDown', { name })}
          disabled={index === last}
          onPress={() => move(index, index + 1)}
        />
      </View>
    );
  }

  return (
    <Sheet title={t('editLayout')} onClose={onClose}>
      {/* On Android a sheet is a window of its own, which needs its own root for gestures. */}
      <GestureHandlerRootView style={{ marginHorizontal: -8 }}>{widgets.map(row)}</GestureHandlerRootView>
    </Sheet>
  );
}
