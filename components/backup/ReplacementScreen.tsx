import { usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import type { ReactElement, ReactNode } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { useTabNavigation } from '@/hooks/useTabNavigation';

import { ReplacementButtons } from './ReplacementButtons';
import { ReplacementContent } from './ReplacementContent';
import type { ReplacementFlow } from './useReplacementFlow';

interface ReplacementScreenProps {
  title: string;
  subtitle: string;
  flow: ReplacementFlow;
  /** The footer while the user chooses a backup or a snapshot. */
  chooseButton?: ReactNode;
  children: ReactNode;
}

export function ReplacementScreen({
  flow,
  chooseButton,
  children,
  ...titleProps
}: ReplacementScreenProps): ReactElement {
  const openTab = useTabNavigation();
  // A change made between the snapshot and the commit would be in neither.
  usePreventRemove(flow.step.name === 'replacing', noop);

  function renderFooter(): ReactNode {
    if (flow.step.name === 'choosing') return chooseButton;
    if (flow.step.name !== 'finished') return <ReplacementButtons flow={flow} />;
    return <Button label="Open calendar" onPress={() => openTab('Calendar')} />;
  }

  return (
    <ScrollScreen {...titleProps} footer={renderFooter()}>
      <ReplacementContent flow={flow}>{children}</ReplacementContent>
    </ScrollScreen>
  );
}
