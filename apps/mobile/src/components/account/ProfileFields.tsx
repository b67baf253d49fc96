import { BUSINESS_TYPES, type profileForm, type UserProfile } from '@tajhiz/contract';
import { checkDigitsHold, formatPhone, readIce } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChoiceField, CityField, TypedField } from '@/components/form';
import { Notice, SectionHeading } from '@/components/ui';

type TypedProfile = z.input<typeof profileForm>;

export function asTyped(profile: UserProfile): Partial<TypedProfile> {
  return {
    fullName: profile.fullName ?? '',
    businessName: profile.businessName ?? '',
    businessType: profile.businessType ?? undefined,
    city: profile.city ?? '',
    phone: formatPhone(profile.phone ?? ''),
    ice: profile.ice ?? '',
  };
}

/** For any form whose schema extends `profileForm`. */
export function ProfileFields<Typed extends TypedProfile, Read>(props: {
  control: Control<Typed, unknown, Read>;
}): ReactNode {
  const { t } = useTranslation();
  const control = props.control as unknown as Control<TypedProfile>;
  const ice = readIce(useWatch({ control, name: 'ice' }) ?? '');
  return (
    <>
      <SectionHeading title={t('account.profile.you')} />
      <TypedField
        control={control}
        name="fullName"
        label={t('account.profile.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TypedField
        control={control}
        name="phone"
        kind="phone"
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
      />
      <SectionHeading title={t('account.profile.business')} />
      <TypedField
        control={control}
        name="businessName"
        label={t('account.profile.businessName')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="businessType"
        label={t('account.profile.businessType')}
        choices={BUSINESS_TYPES.map((value) => ({ value, label: t(`account.trades.${value}`) }))}
      />
      <CityField control={control} name="city" label={t('account.profile.city')} />
      <TypedField
        optional
        control={control}
        name="ice"
        kind="digits"
        label={t('account.profile.ice')}
        hint={t('account.profile.iceHint')}
      />
      {ice !== null && !checkDigitsHold(ice) && (
        <Notice tone="warning" message={t('account.profile.iceDoubt')} />
      )}
    </>
  );
}
