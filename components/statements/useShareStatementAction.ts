import { useDialogs } from '@/components/sheets/useDialogs';
import type { ActionItem } from '@/components/ui/ActionTile';
import { formatMonth } from '@/domain/statements/months';
import type { Statement } from '@/domain/statements/statement';
import { formatStatementCsv, getStatementFileName } from '@/domain/statements/statementCsv';
import { formatStatementText } from '@/domain/statements/statementText';
import { useServices } from '@/hooks/useAppContext';
import { useSetting } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';
import { joinDetails } from '@/utils/text';

/** Asks for a format, then opens the system share sheet. */
export function useShareStatementAction(statement: Statement): ActionItem {
  const { fileSharing } = useServices();
  const { showActions } = useDialogs();
  const { showToast } = useToast();
  const clock = useSetting('clock');

  function reportFailure(): void {
    showToast({ message: "Couldn't share the statement", tone: 'error' });
  }

  function shareText(): void {
    fileSharing.shareText(formatStatementText(statement, clock)).catch(reportFailure);
  }

  function shareCsv(): void {
    const fileName = getStatementFileName(statement);
    const text = formatStatementCsv(statement);
    fileSharing.shareTextFile({ fileName, mimeType: 'text/csv', text }).catch(reportFailure);
  }

  function chooseFormat(): void {
    showActions({
      title: 'Share statement',
      subtitle: joinDetails(statement.client.name, formatMonth(statement.month)),
      actions: [
        {
          label: 'As text',
          subtitle: 'For a message or an email',
          icon: 'notes',
          onPress: shareText,
        },
        {
          label: 'As a CSV file',
          subtitle: 'For a spreadsheet',
          icon: 'grid-on',
          onPress: shareCsv,
        },
      ],
    });
  }

  return { label: 'Share', icon: 'ios-share', onPress: chooseFormat };
}
