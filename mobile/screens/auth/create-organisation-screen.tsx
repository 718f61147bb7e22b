import { organisationCreateSchema, type Locales } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactElement, ReactNode } from 'react';

import { SelectField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { useAppForm } from '@/hooks/use-app-form';
import { timeZoneOptions, useLocales } from '@/hooks/use-locales';
import { useMe } from '@/hooks/use-me';
import { createOrganisation } from '@/hooks/account-actions';
import { currencyOfCountry } from '@/lib/country-currency';
import { SignOutButton } from '@/screens/auth/sign-out-button';

const Frame = (props: { footer?: ReactNode; children: ReactNode }): ReactElement => (
  <Screen title="Create organisation" actions={<SignOutButton />} {...props} />
);

const guessFromDevice = (
  locales: Locales,
): { country: string | null; currency: string; timeZone: string } => {
  const { regionCode, currencyCode } = getLocales()[0];
  const country = locales.countries.find(({ code }) => code === regionCode)?.code ?? null;
  // A browser names no currency.
  const currency = currencyCode ?? currencyOfCountry(country);
  return {
    country,
    currency: locales.currencies.find(({ code }) => code === currency)?.code ?? '',
    timeZone: getCalendars()[0].timeZone ?? '',
  };
};

const OrganisationForm = ({ locales }: { locales: Locales }): ReactElement => {
  const navigation = useNavigation();
  const { invited } = useMe();
  const { country, currency, timeZone } = guessFromDevice(locales);
  const form = useAppForm({
    schema: organisationCreateSchema,
    defaultValues: { name: '', country, currency, branch: { name: 'Main hall', timeZone } },
    onSubmit: createOrganisation,
  });

  return (
    <Frame footer={<SubmitButton form={form} label="Create organisation" />}>
      <TextField form={form} name="name" label="Club name" kind="name" />
      <SelectField
        form={form}
        name="country"
        label="Country"
        hint="For phone numbers typed without a prefix."
        options={locales.countries.map(({ code, name }) => ({ value: code, label: name }))}
      />
      <SelectField
        form={form}
        name="currency"
        label="Currency"
        hint="This cannot be changed later."
        options={locales.currencies.map(({ code, name }) => ({
          value: code,
          label: `${name} (${code})`,
        }))}
      />
      <Section title="First branch" className="mt-2 gap-4">
        <TextField form={form} name="branch.name" label="Branch name" kind="name" />
        <SelectField
          form={form}
          name="branch.timeZone"
          label="Time zone"
          hint="Peak prices and reports follow this clock."
          options={timeZoneOptions([timeZone, ...locales.timeZones].filter(Boolean))}
        />
      </Section>
      {!invited && (
        <Button
          variant="ghost"
          label="I have an invitation code"
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      )}
    </Frame>
  );
};

export const CreateOrganisationScreen = (): ReactElement => {
  const query = useLocales();
  if (query.data) return <OrganisationForm locales={query.data} />;
  return (
    <Frame>
      <QueryState query={query}>{() => null}</QueryState>
    </Frame>
  );
};
