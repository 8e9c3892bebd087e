import { useTranslation } from 'react-i18next';

import PartnerTile from '@/components/service/PartnerTile';
import Caption from '@/components/ui/Caption';
import EmptyState from '@/components/ui/EmptyState';
import Grid from '@/components/ui/Grid';
import QueryScreen from '@/components/ui/QueryScreen';
import { useDirectory } from '@/hooks/useDirectory';
import { mapResource } from '@/hooks/useResource';

export default function PartnersScreen() {
  const { t } = useTranslation();
  const partners = mapResource(useDirectory(), (directory) => directory.partnerApps);
  return (
    <QueryScreen
      title={t('services.partnerApps.name')}
      query={partners}
      empty={<EmptyState icon="phone" message={t('partners.empty')} />}
    >
      {(items) => (
        <>
          <Grid>
            {items.map((partner) => (
              <PartnerTile key={partner.id} partner={partner} />
            ))}
          </Grid>
          <Caption>{t('partners.note')}</Caption>
        </>
      )}
    </QueryScreen>
  );
}
