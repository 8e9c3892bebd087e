import Text from '@/components/ui/Text';

import { useTintContext } from './TintedSurface';

interface TintedTextProps {
  children: string;
}

export default function TintedText({ children }: TintedTextProps) {
  const { tone, size } = useTintContext();
  return (
    <Text variant={size === 'small' ? 'captionStrong' : 'bodyStrong'} tone={tone}>
      {children}
    </Text>
  );
}
