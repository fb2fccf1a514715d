import type { ReactElement } from 'react';

import type { ActionItem } from './ActionTile';
import { Row, type RowProps } from './Row';
import { SwipeCard } from './SwipeCard';

interface RecordRowProps extends RowProps {
  recordId: string;
  actions: ActionItem[];
  onPress: () => void;
}

/** The standard item of a list screen: one `Row` in a `SwipeCard`. */
export function RecordRow({ recordId, actions, ...rowProps }: RecordRowProps): ReactElement {
  return (
    <SwipeCard recordId={recordId} title={rowProps.title} actions={actions}>
      {(triggerProps) => <Row {...rowProps} {...triggerProps} />}
    </SwipeCard>
  );
}
