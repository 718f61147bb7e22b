import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { isRefusal, removeRecord, updateRecord, type Resource } from '@/hooks/use-catalogue';
import { errorMessage } from '@/lib/error-message';

export const showFailure = (error: unknown): void => toast.error(errorMessage(error));

interface RecordActionsProps {
  resource: Resource;
  /** `archived` is there only on what can be archived. */
  record: { id: string; name: string; archived?: boolean } | undefined;
  form: { allowLeaving: () => void };
}

/** Archive, Restore and Delete, at the foot of a form. */
export const RecordActions = ({
  resource,
  record,
  form,
}: RecordActionsProps): ReactElement | null => {
  const navigation = useNavigation();
  if (!record) return null;
  const { id, name, archived } = record;

  const finish = (message: string): void => {
    toast.success(message);
    form.allowLeaving();
    navigation.goBack();
  };

  const toggleArchived = async (): Promise<void> => {
    await updateRecord(resource, id, { archived: !archived });
    finish(`${name} ${archived ? 'restored' : 'archived'}`);
  };

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    try {
      await removeRecord(resource, id);
      finish(`${name} deleted`);
    } catch (error) {
      if (archived || !isRefusal(error, 'table_has_sessions')) throw error;
      const archive = await confirm({
        title: `${name} cannot be deleted`,
        message: 'It has been played on. Archive it to take it off the Floor and keep its history.',
        confirmLabel: 'Archive',
      });
      if (archive) await toggleArchived();
    }
  };

  return (
    <>
      {archived !== undefined && (
        <Button
          variant="outline"
          label={archived ? 'Restore' : 'Archive'}
          onPress={() => toggleArchived().catch(showFailure)}
        />
      )}
      <Button
        variant="destructive-ghost"
        label="Delete"
        onPress={() => remove().catch(showFailure)}
      />
    </>
  );
};
