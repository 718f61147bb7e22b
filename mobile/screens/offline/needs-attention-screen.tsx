import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useProblems } from '@/hooks/use-queue';
import { ProblemCard } from '@/screens/offline/problem-card';

export const NeedsAttentionScreen = (): ReactElement => {
  const problems = useProblems();
  return (
    <Screen title="Needs attention">
      {problems.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title="Nothing needs attention"
          message="If the server refuses something done offline, it waits here for you to decide."
        />
      )}
      {problems.map((problem) => (
        <ProblemCard key={problem.id} problem={problem} />
      ))}
    </Screen>
  );
};
