import { addressForm, MAX_LABEL_LENGTH, profileForm, type UserProfile } from '@tajhiz/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { saveAddress, saveProfile } from '@/api/account';
import { api } from '@/api/client';
import { FormScreen, TypedField, useSchemaForm } from '@/components/form';
import { Button, SectionHeading, showToast, Text } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { useDeliverTo } from '@/stores/preferences';
import { resumeErrand, useErrand } from './errand';
import { asTyped, ProfileFields } from './ProfileFields';

export function ProfileEditor({ profile }: { profile: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(profileForm, asTyped(profile));
  return (
    <FormScreen
      title={t('account.profile.title')}
      backTo="/account"
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async (values) => {
        await saveProfile(values);
        showToast({ message: t('account.profile.saved') });
        goBack('/account');
      }}
    >
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

const setupForm = profileForm.extend({ line: addressForm.shape.line });

/** The address goes first, so that the profile comes back complete. A second try adds no second one. */
async function setUpProfile({ line, ...profile }: z.output<typeof setupForm>): Promise<void> {
  const { items } = await api.listAddresses();
  const known = items.find((site) => site.line === line && site.city === profile.city);
  const label = profile.businessName.slice(0, MAX_LABEL_LENGTH);
  const site = { label, ...known, line, city: profile.city, isDefault: true };
  await saveAddress(addressForm.parse(site), known?.id);
  await saveProfile(profile);
}

export function ProfileSetup({ profile }: { profile: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const toOrder = useErrand(({ errand }) => errand?.reason === 'checkout');
  const city = useDeliverTo() ?? '';
  const form = useSchemaForm(setupForm, {
    ...asTyped(profile),
    city: profile.city ?? city,
    line: '',
  });
  return (
    <FormScreen
      title={t('account.setup.title')}
      form={form}
      submitLabel={t('account.setup.submit')}
      onSubmit={async (values) => {
        await setUpProfile(values);
        resumeErrand();
      }}
      actions={
        !toOrder && <Button kind="link" label={t('account.setup.later')} onPress={resumeErrand} />
      }
    >
      <Text ink="soft">{t(toOrder ? 'account.setup.neededToOrder' : 'account.setup.intro')}</Text>
      <ProfileFields control={form.control} />
      <SectionHeading title={t('account.setup.delivery')} />
      <TypedField
        control={form.control}
        name="line"
        label={t('account.setup.line')}
        hint={t('account.setup.lineHint')}
        autoComplete="street-address"
      />
    </FormScreen>
  );
}
