import Icon from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/utils/themeContext';

import { useTintContext } from './TintedSurface';

interface TintedIconProps {
  name: IconName;
}

export default function TintedIcon({ name }: TintedIconProps) {
  const { tones, type } = useTheme();
  const { tone, size } = useTintContext();
  return <Icon name={name} color={tones[tone].color} size={size === 'small' ? type.body.fontSize : undefined} />;
}
