import { addressForm, type SiteAddress } from '@tajhiz/contract';
import { formatPhone } from '@tajhiz/rules';
import { NO_PREMISES } from '@tajhiz/specs';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { removeAddress, saveAddress } from '@/api/account';
import { CityField, FormScreen, SwitchField, TypedField, useSchemaForm } from '@/components/form';
import { PremisesFields } from '@/components/specs/PremisesFields';
import { askToConfirm, IconButton, SectionHeading, showToast, Text } from '@/components/ui';
import { failureMessage } from '@/lib/failures';
import { goBack } from '@/lib/navigation';

interface AddressEditorProps {
  /** Without it, the form adds one. */
  site?: SiteAddress;
  sites: SiteAddress[];
}

export function AddressEditor({ site, sites }: AddressEditorProps): ReactNode {
  const { t } = useTranslation();
  const staysDefault = site?.isDefault ?? sites.length === 0;
  const form = useSchemaForm(addressForm, {
    label: site?.label ?? '',
    line: site?.line ?? '',
    city: site?.city ?? sites[0]?.city ?? '',
    directions: site?.directions ?? '',
    contactName: site?.contactName ?? '',
    contactPhone: formatPhone(site?.contactPhone ?? ''),
    premises: site?.premises ?? NO_PREMISES,
    isDefault: staysDefault,
  });
  const { control } = form;

  async function remove(unwanted: SiteAddress): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('account.address.removeTitle', { label: unwanted.label }),
      message: t('account.address.removeMessage'),
      confirmLabel: t('account.address.remove'),
      danger: true,
    });
    if (!confirmed) return;
    // Its edits go with it, so there is nothing left to guard.
    form.reset();
    await removeAddress(unwanted).then(
      () => {
        showToast({ message: t('account.address.removed') });
        goBack('/addresses');
      },
      (error: unknown) => showToast({ message: failureMessage(t, error), failed: true }),
    );
  }

  return (
    <FormScreen
      title={t(site ? 'account.address.edit' : 'account.address.new')}
      backTo="/addresses"
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async (values) => {
        await saveAddress(values, site?.id);
        showToast({ message: t('account.address.saved') });
        goBack('/addresses');
      }}
      actions={
        site &&
        sites.length > 1 && (
          <IconButton
            icon={Trash}
            ink="danger"
            label={t('account.address.remove')}
            onPress={() => void remove(site)}
          />
        )
      }
    >
      <TypedField
        control={control}
        name="label"
        label={t('account.address.label')}
        hint={t('account.address.labelHint')}
      />
      <TypedField
        control={control}
        name="line"
        label={t('account.address.line')}
        autoComplete="street-address"
      />
      <CityField control={control} name="city" label={t('account.profile.city')} />
      <SwitchField
        control={control}
        name="isDefault"
        label={t('account.address.makeDefault')}
        hint={t(staysDefault ? 'account.address.staysDefault' : 'account.address.defaultHint')}
        disabled={staysDefault}
      />
      <SectionHeading title={t('account.address.forTheDriver')} />
      <TypedField
        optional
        multiline
        control={control}
        name="directions"
        label={t('account.address.directions')}
        hint={t('account.address.directionsHint')}
      />
      <TypedField
        optional
        control={control}
        name="contactName"
        label={t('account.address.contactName')}
        autoCapitalize="words"
      />
      <TypedField
        optional
        control={control}
        name="contactPhone"
        kind="phone"
        label={t('account.address.contactPhone')}
      />
      <SectionHeading title={t('account.address.premises')} />
      <Text voice="caption" ink="faint">
        {t('specs.premises.purpose')}
      </Text>
      <PremisesFields control={control} />
    </FormScreen>
  );
}
