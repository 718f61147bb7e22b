import { formatDuration } from '@billiard-club/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRecords, type RecordOf } from '@/hooks/use-catalogue';
import { useMoney } from '@/hooks/use-money';
import type { RouteProps } from '@/navigation/params';

import { joinDetails, sortByName } from './labels';

const SECTIONS = {
  rates: { title: 'Rates', add: 'Add rate', empty: 'A rate is what a table costs by the hour.' },
  packages: {
    title: 'Packages',
    add: 'Add package',
    empty: 'Sell a block of time, or a set of frames, at a fixed price.',
  },
  tiers: {
    title: 'Member tiers',
    add: 'Add tier',
    empty: 'Give members a discount, or hourly prices of their own.',
  },
};

interface PriceListProps<Name extends keyof typeof SECTIONS> {
  resource: Name;
  describe: (record: RecordOf<Name>) => { subtitle: string; value?: string };
  onOpen: (id?: string) => void;
}

const PriceList = <Name extends keyof typeof SECTIONS>({
  resource,
  describe,
  onOpen,
}: PriceListProps<Name>): ReactElement => {
  const query = useRecords(resource);
  const { title, add, empty } = SECTIONS[resource];
  return (
    <Section
      title={title}
      action={
        <Button size="sm" variant="outline" icon={Plus} label={add} onPress={() => onOpen()} />
      }
    >
      <QueryState query={query}>
        {(records) => (
          <View>
            {records.length === 0 && <Text variant="muted">{empty}</Text>}
            {sortByName(records).map((record) => (
              <ListRow
                key={record.id}
                title={record.name}
                {...describe(record)}
                onPress={() => onOpen(record.id)}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Section>
  );
};

export const PricingScreen = ({ navigation }: RouteProps<'Pricing'>): ReactElement => {
  const money = useMoney();
  return (
    <Screen title="Pricing" className="gap-8">
      <PriceList
        resource="rates"
        onOpen={(rateId) => navigation.navigate('RateForm', rateId ? { rateId } : undefined)}
        describe={(rate) => ({
          value: `${money(rate.perHour)}/h`,
          subtitle: joinDetails(
            `${rate.billingStepMin} min step`,
            rate.minimumMin > 0 && `${rate.minimumMin} min minimum`,
            rate.graceMin > 0 && `${rate.graceMin} min grace`,
            rate.peakRules.length > 0 && 'Peak prices',
          ),
        })}
      />
      <PriceList
        resource="packages"
        onOpen={(packageId) =>
          navigation.navigate('PackageForm', packageId ? { packageId } : undefined)
        }
        describe={(offer) => ({
          value: money(offer.price),
          subtitle: joinDetails(
            offer.kind === 'frames' && `Frames: ${offer.frames}`,
            formatDuration(offer.minutes * 60),
          ),
        })}
      />
      <PriceList
        resource="tiers"
        onOpen={(tierId) => navigation.navigate('TierForm', tierId ? { tierId } : undefined)}
        describe={(tier) => ({
          subtitle: joinDetails(
            !tier.active && 'Switched off',
            tier.discountPct !== '0' && `${tier.discountPct}% off table time`,
            Object.keys(tier.rateOverrides).length > 0 && 'Own hourly prices',
            tier.rights,
          ),
        })}
      />
    </Screen>
  );
};
