import { HugeiconsIcon } from '@hugeicons/react-native';
import { memo } from 'react';

import { ICONS, type IconName } from '@/constants/icons';
import { useTheme } from '@/utils/themeContext';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
  isFilled?: boolean;
}

function Icon({ name, color, size, isFilled }: IconProps) {
  const theme = useTheme();
  return (
    <HugeiconsIcon
      icon={ICONS[name]}
      size={size ?? theme.size.icon}
      color={color}
      fill={isFilled ? color : 'none'}
      strokeWidth={1.8}
    />
  );
}

export default memo(Icon);
