import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { EVENT_COLORS } from '@/constants/palette';
import type { TemplateHours } from '@/domain/statements/monthOverview';
import { formatHours } from '@/domain/statements/statementText';
import { useTheme } from '@/hooks/useTheme';

function formatProgress({ pastMin, totalMin }: TemplateHours): string {
  if (pastMin === totalMin) return formatHours(totalMin);
  if (pastMin === 0) return `${formatHours(totalMin)} planned`;
  return `${formatHours(pastMin)} of ${formatHours(totalMin)}`;
}

interface HoursBarProps {
  hours: TemplateHours;
  /** The duration that a full-width bar stands for. */
  scaleMin: number;
}

/** The solid part of the bar is past, and the tinted part is still planned. */
function HoursBar({ hours, scaleMin }: HoursBarProps): ReactElement {
  const { template, pastMin, totalMin } = hours;
  const name = template?.name ?? 'Other events';
  const color = template?.color ?? EVENT_COLORS.slate;
  const { solid, soft } = useTheme().getShades(color);

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${formatProgress(hours)}`}
      className="flex-row items-center gap-3"
    >
      <IconTile icon={template?.icon ?? 'event'} color={color} size={34} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="label" numberOfLines={1} className="shrink">
            {name}
          </AppText>
          <AppText variant="metadata" tone="foregroundMuted">
            {formatProgress(hours)}
          </AppText>
        </View>
        <View
          className="h-2 min-w-2 overflow-hidden rounded-full"
          style={{ width: `${(totalMin / scaleMin) * 100}%`, backgroundColor: soft }}
        >
          <View
            className="h-full rounded-full"
            style={{ width: `${(pastMin / totalMin) * 100}%`, backgroundColor: solid }}
          />
        </View>
      </View>
    </View>
  );
}

interface TemplateHoursChartProps {
  templateHours: readonly TemplateHours[];
}

export function TemplateHoursChart({ templateHours }: TemplateHoursChartProps): ReactElement {
  const scaleMin = Math.max(...templateHours.map(({ totalMin }) => totalMin));
  return (
    <Card className="gap-3.5 p-3.5">
      {templateHours.map((hours) => (
        <HoursBar key={hours.template?.id ?? ''} hours={hours} scaleMin={scaleMin} />
      ))}
    </Card>
  );
}
