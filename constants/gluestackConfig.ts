import { AnimationResolver } from '@gluestack-style/animation-resolver';
import { MotionAnimationDriver } from '@gluestack-style/legend-motion-animation-driver';
import { createComponents, createConfig, createStyle } from '@gluestack-style/react';

import { PRESSED_OPACITY, THEMES } from './theme';

// The config holds states and overlay geometry. Colours that differ by scheme come from each wrapper's styles.

const overlayRoot = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
const fade = {
  ':initial': { opacity: 0 },
  ':animate': { opacity: 1 },
  ':exit': { opacity: 0 },
  ':transition': { type: 'timing', duration: 150 },
};
const backdrop = createStyle({ ...overlayRoot, ...fade, backgroundColor: THEMES.light.colors.scrim });

const baseConfig = createConfig({
  aliases: {},
  tokens: { colors: {}, mediaQueries: {} },
  plugins: [new AnimationResolver(MotionAnimationDriver)],
} as const);

const components = createComponents({
  Button: createStyle({ ':active': { opacity: PRESSED_OPACITY } }),
  Actionsheet: createStyle(overlayRoot),
  ActionsheetBackdrop: backdrop,
  AlertDialog: createStyle({ ...overlayRoot, alignItems: 'center', justifyContent: 'center' }),
  AlertDialogBackdrop: backdrop,
  AlertDialogContent: createStyle({ ...fade, width: '88%' }),
});

export const gluestackConfig = { ...baseConfig, components };

type BaseConfig = typeof baseConfig;

declare module '@gluestack-style/react' {
  interface ICustomConfig extends BaseConfig {}
}
