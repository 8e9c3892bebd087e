import { StyleSheet } from 'react-native';

import { useLanguage } from '@/hooks/useSettings';

import Text from './Text';

interface GroupHeadingProps {
  title: string;
}

export default function GroupHeading({ title }: GroupHeadingProps) {
  // Thai has no capitals, and letter spacing detaches its marks.
  const isThai = useLanguage() === 'th';
  return (
    <Text
      role="heading"
      aria-level={2}
      variant={isThai ? 'bodyStrong' : 'captionStrong'}
      color="secondaryText"
      style={!isThai && styles.capitals}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  capitals: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
