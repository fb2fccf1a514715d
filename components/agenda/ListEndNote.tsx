import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

interface ListEndNoteProps {
  text: string;
}

export function ListEndNote({ text }: ListEndNoteProps): ReactElement {
  return (
    <AppText variant="metadata" tone="foregroundMuted" className="pt-4 text-center">
      {text}
    </AppText>
  );
}
