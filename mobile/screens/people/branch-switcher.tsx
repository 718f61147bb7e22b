import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useBranch, useMe } from '@/hooks/use-me';
import { switchBranch } from '@/stores/branch-store';

export const BranchSwitcher = (): ReactElement => {
  const { branches } = useMe();
  const current = useBranch();
  const [open, setOpen] = useState(false);
  if (branches.length < 2)
    return (
      <Text variant="muted" numberOfLines={1}>
        {current.name}
      </Text>
    );
  const pick = (id: string): void => {
    setOpen(false);
    switchBranch(id);
  };
  return (
    <>
      <Button
        variant="outline"
        size="sm"
        className="shrink"
        icon={ChevronDown}
        label={current.name}
        aria-label={`Branch: ${current.name}`}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Switch branch">
        {branches.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            value={id === current.id ? 'Current' : undefined}
            onPress={() => pick(id)}
          />
        ))}
      </Sheet>
    </>
  );
};
