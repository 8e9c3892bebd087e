import Text, { type TextProps } from './Text';

export default function Caption(props: TextProps) {
  return <Text variant="caption" color="secondaryText" {...props} />;
}
