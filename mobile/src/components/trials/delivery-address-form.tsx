import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/product-row';
import { Form } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { DeliveryAddressFields } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import {
  buildDeliveryAddressFormSchema,
  buildDeliveryAddressFormValues,
} from '@/lib/trials/delivery-address-form-schema';
import { useSaveDeliveryAddress } from '@/lib/trials/trial-mutations';

import type { ApplicationProps } from './application-notice';

const ADDRESS_FIELDS = [
  { name: 'recipientName', autoComplete: 'name' },
  { name: 'street', autoComplete: 'street-address' },
  { name: 'unit', autoComplete: 'address-line2' },
  { name: 'city', autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
  { name: 'region', autoComplete: 'postal-address-region', textContentType: 'addressState' },
  { name: 'postalCode', autoComplete: 'postal-code', autoCapitalize: 'characters' },
] as const;

export function DeliveryAddressForm({
  event,
  application,
  onSaved,
}: ApplicationProps & { onSaved: () => void }) {
  const { t } = useTranslation('trials');
  const saveAddress = useSaveDeliveryAddress(application.id);
  const form = useForm({
    resolver: zodResolver(buildDeliveryAddressFormSchema()),
    defaultValues: buildDeliveryAddressFormValues(application.deliveryAddress),
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function submitAddress(fields: DeliveryAddressFields): Promise<void> {
    await saveAddress.mutateAsync(fields);
    allowExit();
    onSaved();
    showToast(t('address.done'));
  }

  return (
    <Form form={form} submitLabel={t('address.submit')} onSubmit={submitAddress}>
      <ProductRow product={event.product} />
      <Notice icon={Lock} message={t('address.privacy')} />
      {ADDRESS_FIELDS.map(({ name, ...inputProps }) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={t(`address.${name}`)}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          {...inputProps}
        />
      ))}
      <TextField
        control={form.control}
        name="phoneNumber"
        label={t('address.phoneNumber')}
        hint={t('address.phoneNumberHint')}
        autoComplete="tel"
        inputMode="tel"
        returnKeyType="done"
      />
    </Form>
  );
}
