import type { ActionMark } from '@tonkla/domain/corporateActions';
import type { CorporateActionType } from '@tonkla/domain/schemas/corporateActions';
import { View } from 'react-native';

import IconTile from '@/components/ui/IconTile';
import Text from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

export const ACTION_TONES: Record<CorporateActionType, Tone> = {
  XD: 'up',
  XR: 'info',
  XM: 'warning',
  other: 'neutral',
};

interface ActionMarkTileProps {
  mark: ActionMark;
}

export default function ActionMarkTile({ mark }: ActionMarkTileProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  if (mark === 'split' || mark === 'other')
    return <IconTile icon={mark === 'split' ? 'wealth' : 'document'} tone="neutral" />;

  const tone = ACTION_TONES[mark === 'XW' || mark === 'XN' ? 'other' : mark];
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Text variant="bodyStrong" tone={tone}>
        {mark}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius, size }) => ({
  tile: {
    minWidth: size.tile,
    minHeight: size.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
