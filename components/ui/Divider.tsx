import { View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';

export default function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.hairline },
}));
