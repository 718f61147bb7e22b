import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useMe, useOrganisation } from '@/hooks/use-me';
import { useSignOut } from '@/hooks/use-sign-out';
import { allows } from '@/lib/access';
import { AreasContext, SETTINGS_GROUPS, type SettingsEntry } from '@/navigation/area';

const useSettingsEntries = (): SettingsEntry[] => {
  const me = useMe();
  const areas = use(AreasContext);
  const screens = areas.flatMap((area) => area.screens);
  const mayOpen = (name: string): boolean =>
    screens.some((screen) => screen.name === name && allows(me, screen.permission));
  return areas
    .flatMap((area) => area.settings ?? [])
    .filter((entry) => allows(me, entry.permission) && mayOpen(entry.screen));
};

const SignedInCard = (): ReactElement => {
  const me = useMe();
  const organisation = useOrganisation();
  return (
    <Card className="flex-row items-center gap-3">
      <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-primary">
        <Text className="text-xl font-bold uppercase text-primary-foreground">
          {[...me.name][0]}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {me.name}
        </Text>
        <Text variant="muted" numberOfLines={1}>
          {me.email}
        </Text>
        <Text variant="muted" numberOfLines={1}>
          {organisation.name}
        </Text>
      </View>
      {me.isOwner && <Badge label="Owner" tone="accent" />}
    </Card>
  );
};

export const SettingsScreen = (): ReactElement => {
  const navigation = useNavigation();
  const entries = useSettingsEntries();
  const signOut = useSignOut();

  return (
    <Screen title="Settings" className="gap-6">
      <SignedInCard />
      {SETTINGS_GROUPS.map((group) => {
        const rows = entries.filter((entry) => entry.group === group);
        if (rows.length === 0) return null;
        return (
          <Section key={group} title={group} className="gap-0">
            {rows.map(({ screen, title, subtitle, icon }) => (
              <ListRow
                key={title}
                title={title}
                subtitle={subtitle}
                icon={icon}
                onPress={() => navigation.navigate(screen as never)}
              />
            ))}
          </Section>
        );
      })}
      <Button variant="outline" icon={LogOut} label="Sign out" onPress={signOut} />
    </Screen>
  );
};
