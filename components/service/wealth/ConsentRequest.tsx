import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Column from '@/components/ui/Column';
import IconTile from '@/components/ui/IconTile';
import ListRow from '@/components/ui/ListRow';
import OnlineButton from '@/components/ui/OnlineButton';
import RowGroup from '@/components/ui/RowGroup';
import ScrollBody from '@/components/ui/ScrollBody';
import Text from '@/components/ui/Text';
import { useChangeConsent } from '@/hooks/useWealth';
import { goBack } from '@/utils/navigation';

const TERMS = [
  { key: 'sources', icon: 'bank' },
  { key: 'privacy', icon: 'shield' },
  { key: 'revocable', icon: 'done' },
] as const;

export default function ConsentRequest() {
  const { t } = useTranslation();
  const changeConsent = useChangeConsent();
  return (
    <ScrollBody>
      <Column gap="sm" align="center">
        <IconTile icon="wealth" shape="circle" />
        <Text role="heading" aria-level={2} variant="headline" align="center">
          {t('wealth.consentTitle')}
        </Text>
        <Text color="secondaryText" align="center">
          {t('wealth.consentMessage')}
        </Text>
      </Column>
      <RowGroup>
        {TERMS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="info"
            title={t(`wealth.terms.${key}.title`)}
            subtitle={t(`wealth.terms.${key}.detail`)}
          />
        ))}
      </RowGroup>
      <Column gap="xs">
        <OnlineButton
          label={t('wealth.grantConsent')}
          isBusy={changeConsent.isPending}
          onPress={() => changeConsent.run(true)}
        />
        <Button label={t('common.notNow')} variant="text" onPress={goBack} />
      </Column>
    </ScrollBody>
  );
}
