import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useBranch } from '@/hooks/use-me';
import { AreasContext } from '@/navigation/area';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons, at the end of the header. */
  actions?: ReactNode;
  /** In place of going back; `null` hides the button. */
  onBack?: (() => unknown) | null;
}

const BranchLine = (): ReactElement => {
  const area = use(AreasContext).find(({ branchSwitcher }) => branchSwitcher);
  const branch = useBranch();
  if (area?.branchSwitcher) return <area.branchSwitcher />;
  return (
    <Text variant="muted" numberOfLines={1}>
      {branch.name}
    </Text>
  );
};

export const ScreenHeader = ({
  title,
  subtitle,
  actions,
  onBack,
  inTabs,
}: ScreenHeaderProps & { inTabs: boolean }): ReactElement => {
  const navigation = useNavigation();
  const canGoBack = !inTabs && navigation.canGoBack();
  const back = onBack === undefined && canGoBack ? () => navigation.goBack() : onBack;

  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
      {back && <IconButton icon={ArrowLeft} label="Back" onPress={back} />}
      <View className={inTabs ? 'max-w-[60%]' : 'flex-1'}>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          numberOfLines={1}
          className={back ? 'text-xl' : undefined}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {inTabs && (
        <View className="flex-1 flex-row justify-end">
          <BranchLine />
        </View>
      )}
      {!!actions && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
};
