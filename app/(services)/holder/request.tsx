import { HOLDER_REQUEST_TYPES } from '@tonkla/domain/schemas/tickets';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import HolderRequestForm from '@/components/service/holder/HolderRequestForm';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function HolderRequestScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ type?: string; payment?: string }>();
  const type = HOLDER_REQUEST_TYPES.find((requestType) => requestType === params.type) ?? 'addressChange';
  return (
    <ScrollScreen title={t(`tickets.types.${type}`)} isMemberOnly>
      <HolderRequestForm type={type} payment={params.payment} />
    </ScrollScreen>
  );
}
