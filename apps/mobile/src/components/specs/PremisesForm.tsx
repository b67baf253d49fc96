import { addressForm, type SiteAddress } from '@tajhiz/contract';
import { NO_PREMISES, type Premises } from '@tajhiz/specs';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveAddress } from '@/api/account';
import { FormScreen, useSchemaForm } from '@/components/form';
import { askToConfirm, Chip, ChipRow, Text } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { usePremisesChoice } from '@/stores/premises';
import { PremisesFields } from './PremisesFields';
import { finishDescribing, saysAnything } from './site';

const premisesForm = addressForm.pick({ premises: true });

interface PremisesFormProps {
  /** Without one, the premises are kept on the phone. */
  address?: SiteAddress;
  addresses: SiteAddress[];
}

export function PremisesForm({ address, addresses }: PremisesFormProps): ReactNode {
  const { t } = useTranslation();
  const onPhone = usePremisesChoice((choice) => choice.onPhone);
  const form = useSchemaForm(premisesForm, {
    premises: address && saysAnything(address.premises) ? address.premises : onPhone,
  });
  const { isDirty } = useFormState({ control: form.control });

  async function save({ premises }: { premises: Premises }): Promise<void> {
    if (address) await saveAddress({ ...address, premises }, address.id);
    usePremisesChoice.setState({ onPhone: address ? NO_PREMISES : premises });
    finishDescribing();
    goBack();
  }

  async function switchTo(addressId: string): Promise<void> {
    const question = {
      title: t('specs.premises.switchTitle'),
      message: t('specs.premises.switchMessage'),
      confirmLabel: t('specs.premises.switch'),
    };
    if (addressId === address?.id || (isDirty && !(await askToConfirm(question)))) return;
    usePremisesChoice.setState({ addressId });
  }

  return (
    <FormScreen
      title={t('specs.premises.title')}
      form={form}
      local={!address}
      submitLabel={t('common.save')}
      onSubmit={save}
      top={
        addresses.length > 1 && (
          <ChipRow>
            {addresses.map(({ id, label }) => (
              <Chip
                key={id}
                label={label}
                selected={id === address?.id}
                onPress={() => void switchTo(id)}
              />
            ))}
          </ChipRow>
        )
      }
    >
      <Text ink="soft">
        {t('specs.premises.purpose')}{' '}
        {address
          ? t('specs.premises.savedWith', { name: address.label })
          : t('specs.premises.savedOnPhone')}
      </Text>
      <PremisesFields control={form.control} />
    </FormScreen>
  );
}
