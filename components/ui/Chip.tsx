import TintedIcon from '@/components/ui/tinted/TintedIcon';
import TintedSurface from '@/components/ui/tinted/TintedSurface';
import TintedText from '@/components/ui/tinted/TintedText';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  return (
    <TintedSurface tone={tone} size="small">
      {icon && <TintedIcon name={icon} />}
      <TintedText>{label}</TintedText>
    </TintedSurface>
  );
}
