import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { TEMPLATE_ICON_LABELS, TEMPLATE_ICONS, type TemplateIcon } from '@/constants/templateIcons';
import { useSheet } from '@/hooks/useSheet';
import type { Template } from '@/types/event.types';

interface IconSheetProps {
  value: TemplateIcon;
  color: string;
  onChange: (icon: TemplateIcon) => void;
}

function IconSheet({ value, color, onChange }: IconSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <Sheet title="Icon">
      <View className="flex-row flex-wrap gap-y-1">
        {TEMPLATE_ICONS.map((icon) => (
          <Touchable
            key={icon}
            label={TEMPLATE_ICON_LABELS[icon]}
            role="radio"
            aria-checked={icon === value}
            onPress={() => closeSheet(() => onChange(icon))}
            className="w-1/5 items-center"
          >
            <View
              className={`rounded-[18px] border-2 p-0.5 ${icon === value ? 'border-action' : 'border-transparent'}`}
            >
              <IconTile icon={icon} color={color} size={48} />
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

/** Edits `icon` of the surrounding template form. */
export function TemplateIconField(): ReactElement {
  const { openSheet } = useSheet();
  const { field } = useController<Template, 'icon'>({ name: 'icon' });
  const color = useWatch<Template, 'color'>({ name: 'color' });
  return (
    <Touchable
      label={`Icon, ${TEMPLATE_ICON_LABELS[field.value]}`}
      onPress={() =>
        openSheet(<IconSheet value={field.value} color={color} onChange={field.onChange} />)
      }
    >
      <IconTile icon={field.value} color={color} size={50} />
      <View className="absolute -right-1 -bottom-1 rounded-full border border-border bg-surface p-0.5">
        <Icon name="edit" size={12} tone="foregroundSecondary" />
      </View>
    </Touchable>
  );
}
