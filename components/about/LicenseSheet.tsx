import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/ui/AppText';

interface LicenseSheetProps {
  title: string;
  text: string;
}

/** Each paragraph is its own view, because iOS draws nothing for a very tall `Text`. */
export function LicenseSheet({ title, text }: LicenseSheetProps): ReactElement {
  return (
    <Sheet title={title}>
      {text.split('\n\n').map((paragraph, index) => (
        <AppText key={index} selectable variant="metadata" tone="foregroundSecondary">
          {paragraph}
        </AppText>
      ))}
    </Sheet>
  );
}
