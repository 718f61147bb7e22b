import { AppError, type ErrorCode } from '@billiard-club/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { toast } from '@/components/ui/toast';
import { confirmDiscard, useLeaveGuard } from '@/hooks/use-leave-guard';
import { errorMessage } from '@/lib/error-message';

interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Saves, and may then leave the screen. Let a failure throw: the form shows it. */
  onSubmit: (values: Output) => unknown;
  /** The field that a refusal belongs beside, such as `{ phone_taken: 'phone' }`. */
  errorFields?: Partial<Record<ErrorCode, Path<NoInfer<Input>>>>;
  askBeforeLeaving?: boolean;
}

export interface AppForm<Input extends FieldValues, Output = unknown> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => Promise<void>;
  submitting: boolean;
  /** Runs `close` unless there are changes that the person wants to keep. For a sheet's `onClose`. */
  leave: (close: () => void) => Promise<void>;
  /** Lets the screen go without the question, as after deleting its record. */
  allowLeaving: () => void;
}

interface FoundError {
  message: string;
  shown: boolean;
}

const listErrors = (node: unknown): FoundError[] => {
  if (typeof node !== 'object' || node === null) return [];
  if ('message' in node && typeof node.message === 'string') {
    return [{ message: node.message, shown: 'ref' in node && node.ref !== undefined }];
  }
  return Object.values(node).flatMap(listErrors);
};

/** An error on a value that has no field would otherwise make the button seem dead. */
const toastUnshown = (errors: unknown): void => {
  const unshown = listErrors(errors).find((error) => !error.shown);
  if (unshown) toast.error(unshown.message);
};

export const useAppForm = <Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  errorFields,
  askBeforeLeaving = true,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> => {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const inFlight = useRef(false);
  const mayLeave = useRef(false);
  useLeaveGuard(askBeforeLeaving && isDirty, mayLeave);

  const showFailure = (error: unknown): void => {
    if (!(error instanceof AppError)) return toast.error(errorMessage(error));
    const field = errorFields?.[error.code];
    const details = error.code === 'invalid' ? error.details : undefined;
    const problems = Object.entries(field ? { [field]: error.message } : (details ?? {}));
    if (problems.length === 0) toast.error(error.message);
    problems.forEach(([name, message], index) => {
      const path = name as Path<Input>;
      if (form.getValues(path) === undefined) return toast.error(String(message));
      form.setError(path, { message: String(message) }, { shouldFocus: index === 0 });
    });
  };

  const save = async (values: Output): Promise<void> => {
    mayLeave.current = true;
    try {
      await onSubmit(values);
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      showFailure(error);
    } finally {
      mayLeave.current = false;
    }
  };

  return {
    ...form,
    submitting: isSubmitting,
    submit: async () => {
      // Enter and the button can both ask.
      if (inFlight.current) return;
      inFlight.current = true;
      await form
        .handleSubmit(save, toastUnshown)()
        .finally(() => (inFlight.current = false));
    },
    leave: async (close) => {
      if (!isDirty || (await confirmDiscard())) close();
    },
    allowLeaving: () => {
      mayLeave.current = true;
    },
  };
};
