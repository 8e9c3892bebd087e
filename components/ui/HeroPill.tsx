import { View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';

import Caption from './Caption';

interface HeroPillProps {
  label: string;
}

export default function HeroPill({ label }: HeroPillProps) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Caption color="onHero">{label}</Caption>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.heroOverlay,
  },
}));
