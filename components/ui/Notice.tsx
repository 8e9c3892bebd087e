import TintedIcon from '@/components/ui/tinted/TintedIcon';
import TintedSurface from '@/components/ui/tinted/TintedSurface';
import TintedText from '@/components/ui/tinted/TintedText';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

import Caption from './Caption';
import Column from './Column';

interface NoticeProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Notice({ title, detail, tone = 'info', icon = 'info' }: NoticeProps) {
  return (
    <TintedSurface tone={tone} size="regular">
      <TintedIcon name={icon} />
      <Column isFlexible>
        <TintedText>{title}</TintedText>
        {detail !== undefined && <Caption tone={tone}>{detail}</Caption>}
      </Column>
    </TintedSurface>
  );
}
