import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useStores } from '@/hooks/useAppContext';

/** Returns a form validated by `schema`. `createInitialValues` runs once, when the editor opens. */
export function useRecordForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  createInitialValues: () => NoInfer<Values>,
): UseFormReturn<Values> {
  const [initialValues] = useState(createInitialValues);
  const { toastStore } = useStores();

  // An undo would revert the stored record while the form keeps its values.
  useEffect(() => toastStore.getState().hideUndoToast(), [toastStore]);

  return useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
}
