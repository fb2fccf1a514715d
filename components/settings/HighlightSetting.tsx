import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorPicker } from '@/components/forms/ColorPicker';
import { Sheet } from '@/components/sheets/Sheet';
import { Row } from '@/components/ui/Row';
import { useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';
import { findNearestColorName } from '@/utils/color';

import { useSettingState } from './useSettingState';

interface HighlightSettingProps {
  settingKey: 'highlightToday' | 'highlightSelect' | 'highlightWeekend';
  title: string;
  /** What the color applies to. */
  description: string;
}

function HighlightSheet({ settingKey, title, description }: HighlightSettingProps): ReactElement {
  const { closeSheet } = useSheet();
  const [color, setColor] = useSettingState(settingKey);
  return (
    <Sheet title={`${title} color`} subtitle={description}>
      <ColorPicker value={color} onChange={(nextColor) => closeSheet(() => setColor(nextColor))} />
    </Sheet>
  );
}

export function HighlightSetting(props: HighlightSettingProps): ReactElement {
  const { openSheet } = useSheet();
  const { getShades } = useTheme();
  const color = useSetting(props.settingKey);
  return (
    <Row
      title={props.title}
      value={capitalize(findNearestColorName(color))}
      trailing={
        <View
          className="size-6.5 rounded-full"
          style={{ backgroundColor: getShades(color).solid }}
        />
      }
      onPress={() => openSheet(<HighlightSheet {...props} />)}
    />
  );
}
