import { useTranslation } from 'react-i18next';

import OnlineButton from '@/components/ui/OnlineButton';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { useDownloadData } from '@/hooks/useAccount';

export default function DataDownload() {
  const { t } = useTranslation();
  const download = useDownloadData();
  return (
    <Section title={t('privacy.yourData')}>
      <Text color="secondaryText">{t('privacy.downloadHint')}</Text>
      <OnlineButton
        variant="secondary"
        icon="download"
        label={t('privacy.download')}
        isBusy={download.isPending}
        onPress={download.run}
      />
    </Section>
  );
}
