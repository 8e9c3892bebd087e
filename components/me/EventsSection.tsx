import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import PreviewSection from '@/components/ui/PreviewSection';
import { useRegistrations } from '@/hooks/useEvents';

import EmptyRegistrations from './EmptyRegistrations';
import RegistrationRow from './RegistrationRow';

export default function EventsSection() {
  const { t } = useTranslation();
  return (
    <PreviewSection
      title={t('me.events')}
      query={useRegistrations()}
      maxItemCount={3}
      empty={<EmptyRegistrations />}
      renderItem={(registration) => <RegistrationRow key={registration.id} registration={registration} />}
      onSeeAll={() => router.push('/me/events')}
    />
  );
}
