import { type ReactElement, type ReactNode } from 'react';
import {
  type FieldErrors,
  type FieldValues,
  FormProvider,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';

import { ScrollScreen } from './ScrollScreen';
import { useEditorExit } from './useEditorExit';

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values>;
  saveLabel: string;
  /** Receives valid values. The editor closes on true; on false it stays open with its values. */
  onSave: (values: Values) => Promise<boolean>;
  /** The editor closes when `onPress` resolves to true. */
  deleteAction?: { label: string; onPress: () => Promise<boolean> };
  children: ReactNode;
}

/** A form with Save above the keyboard. Its fields read `form` through `useController`. */
export function EditorScreen<Values extends FieldValues>({
  title,
  subtitle,
  form,
  saveLabel,
  onSave,
  deleteAction,
  children,
}: EditorScreenProps<Values>): ReactElement {
  const { playHaptic } = useServices();
  const { isDirty } = useFormState({ control: form.control });
  const exitAfter = useEditorExit(isDirty);
  const { showToast } = useToast();

  /** The invalid field can be scrolled out of view. */
  function showFirstError(errors: FieldErrors<Values>): void {
    const [firstError] = Object.values(errors);
    playHaptic('warning');
    showToast({ message: `Not saved. ${firstError?.message}.`, tone: 'error' });
  }

  const handleSave = form.handleSubmit((values) => exitAfter(() => onSave(values)), showFirstError);

  return (
    <FormProvider {...form}>
      <ScrollScreen
        title={title}
        subtitle={subtitle}
        headerAction={
          deleteAction && (
            <IconButton
              label={deleteAction.label}
              icon="delete-outline"
              variant="plainDanger"
              onPress={() => exitAfter(deleteAction.onPress)}
            />
          )
        }
        footer={<Button label={saveLabel} onPress={handleSave} />}
      >
        {children}
      </ScrollScreen>
    </FormProvider>
  );
}
