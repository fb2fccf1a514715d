import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';

const GUTTER_WIDTHS = { regular: 44, wide: 70 };
/** From this font scale on, the gutter moves into the card, so that the title has the full width. */
const STACKED_FONT_SCALE = 1.3;

/** Two lines of text, such as a start and an end time, or an icon. */
type ScheduleGutter = { primary: string; secondary?: string } | { icon: IconName };

interface ScheduleRowProps {
  gutter: ScheduleGutter;
  /** Fits a 12-hour time. */
  isGutterWide?: boolean;
  title: string;
  subtitle?: string;
  /** A record's `color`. */
  color: string;
  /** The accessibility label. It must include the gutter's content, which screen readers skip. */
  label: string;
  isStruckThrough?: boolean;
  /** Draws a border in place of the tint. */
  isOutlined?: boolean;
  /** A 44-point control at the card's trailing edge, such as `NavigateButton`. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A gutter beside a tinted card. */
export function ScheduleRow({
  gutter,
  isGutterWide,
  title,
  subtitle,
  color,
  label,
  isStruckThrough,
  isOutlined,
  trailing,
  onPress,
}: ScheduleRowProps): ReactElement {
  const { colors, getShades } = useTheme();
  const { solid, soft, text } = getShades(color);
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale >= STACKED_FONT_SCALE;
  const gutterWidth = GUTTER_WIDTHS[isGutterWide ? 'wide' : 'regular'] * fontScale;

  const gutterContent =
    'icon' in gutter ? (
      <Icon name={gutter.icon} color={solid} />
    ) : (
      <>
        <AppText variant="chip">{gutter.primary}</AppText>
        {!!gutter.secondary && (
          <AppText variant="metadata" tone={isStacked ? 'foregroundSecondary' : 'foregroundMuted'}>
            {gutter.secondary}
          </AppText>
        )}
      </>
    );

  return (
    <View className="flex-row items-center gap-2.5">
      {!isStacked && (
        <View aria-hidden className="items-end" style={{ minWidth: gutterWidth }}>
          {gutterContent}
        </View>
      )}
      <View
        className="flex-1 flex-row items-center overflow-hidden rounded-control"
        style={{ backgroundColor: isOutlined ? colors.surface : soft }}
      >
        {isOutlined && (
          <View
            className="absolute inset-0 rounded-control border-[1.5px]"
            style={{ borderColor: soft }}
          />
        )}
        <View className="w-1 self-stretch" style={{ backgroundColor: solid }} />
        <Touchable
          label={label}
          onPress={() => onPress()}
          className={clsx('min-h-14.5 flex-1 justify-center py-2.5 pl-3', !trailing && 'pr-3')}
        >
          {isStacked && <View className="flex-row flex-wrap gap-x-3">{gutterContent}</View>}
          <AppText
            variant="rowTitle"
            color={text}
            numberOfLines={isStacked ? undefined : 4}
            style={isStruckThrough && { textDecorationLine: 'line-through' }}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="metadata" color={text} numberOfLines={isStacked ? 3 : 2}>
              {subtitle}
            </AppText>
          )}
        </Touchable>
        {trailing}
      </View>
    </View>
  );
}
