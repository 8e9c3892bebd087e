import { ACTION_MARKS } from '@tonkla/domain/corporateActions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Sheet from '@/components/ui/Sheet';

import ActionMarkTile from './ActionMarkTile';

export default function MarkGuide() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon="info" tone="info" title={t('calendar.markGuide')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('calendar.markGuide')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {ACTION_MARKS.map((mark) => (
            <ListRow
              key={mark}
              leading={<ActionMarkTile mark={mark} />}
              title={t(`calendar.marks.${mark}.name`)}
              subtitle={t(`calendar.marks.${mark}.meaning`)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
