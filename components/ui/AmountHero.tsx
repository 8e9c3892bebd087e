import type { ReactNode } from 'react';
import { View } from 'react-native';

import HeroCard from './HeroCard';
import LargeFigure from './LargeFigure';
import Row from './Row';
import Text from './Text';

interface AmountHeroProps {
  label: string;
  amount: string;
  /** Controls beside the label. */
  actions?: ReactNode;
  children?: ReactNode;
}

export default function AmountHero({ label, amount, actions, children }: AmountHeroProps) {
  return (
    <HeroCard>
      <View>
        <Row isSpread>
          <Text variant="bodyStrong" color="onHero">
            {label}
          </Text>
          {actions}
        </Row>
        <LargeFigure color="onHero">{amount}</LargeFigure>
      </View>
      {children}
    </HeroCard>
  );
}
