import { AppError, type CommandType } from '@billiard-club/core';

import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { runCommand, type CommandInput } from '@/hooks/use-counter';
import { errorMessage } from '@/lib/error-message';

const needsReason = (error: unknown): boolean =>
  error instanceof AppError && error.code === 'invalid' && 'reason' in (error.details ?? {});

/** Runs a command, asking for a reason if the rules want one. Resolves to whether it was done. */
export const act = async <Type extends CommandType>(
  type: Type,
  body: CommandInput<Type>,
  targetId?: string,
): Promise<boolean> => {
  try {
    await runCommand(type, body, targetId);
    return true;
  } catch (error) {
    if (!needsReason(error)) {
      toast.error(errorMessage(error));
      return false;
    }
  }
  const isVoid = type === 'void';
  const reason = await confirm({
    title: isVoid ? 'Void this session?' : 'This lowers the bill',
    message: `${isVoid ? 'Nothing will be charged. ' : ''}Your name and the reason go in the log.`,
    confirmLabel: isVoid ? 'Void session' : 'Lower the bill',
    destructive: true,
    input: {
      label: 'Reason',
      submit: (text) => runCommand(type, { ...body, reason: text }, targetId),
    },
  });
  return reason !== null;
};
