import { View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';

import Text from './Text';

interface AvatarProps {
  name: string;
}

export default function Avatar({ name }: AvatarProps) {
  const styles = useStyles();
  // A Thai initial is the first consonant, although some vowels are written before it.
  const [initial = ''] = name.replace(/^[เแโใไ]/, '');
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="title" color="accentText" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  avatar: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.circle,
    backgroundColor: colors.accentTint,
  },
}));
